import {
  getDefaultReportTitle,
  hasReportContent,
  type ReportChoices,
  type ReportSelection,
} from '@sitelog/core';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../../ui/Button';
import { BottomBar, Screen, ScreenBody } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenHeader';
import { useDiscardGuard } from '../../ui/useDiscardGuard';
import { BuilderHeader } from './BuilderHeader';
import { BuilderNotices, SizeEstimate } from './BuilderStatus';
import { CoverFields, IncludeSwitches } from './ChoiceFields';
import { GenerationFailureNotice } from './GenerationFailureNotice';
import { GenerationProgress } from './GenerationProgress';
import { useReportSummaryQuery } from './queries';
import { ReportLanguageField } from './ReportLanguageField';
import { SelectionFields } from './SelectionFields';
import { useReportGeneration } from './useReportGeneration';

interface ReportFormProps {
  initialSelection: ReportSelection;
  initialChoices: ReportChoices;
}

export function ReportForm({ initialSelection, initialChoices }: ReportFormProps): ReactNode {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(initialSelection);
  const [choices, setChoices] = useState(initialChoices);
  const { data: summary } = useReportSummaryQuery(selection);
  const generation = useReportGeneration();
  const hasTypedText =
    choices.title !== initialChoices.title ||
    choices.inspectorName !== initialChoices.inspectorName;
  const discardDialog = useDiscardGuard(hasTypedText && !generation.isRunning);
  const language = choices.language ?? summary?.language ?? 'en';

  function changeChoices(changes: Partial<ReportChoices>): void {
    setChoices((current) => ({ ...current, ...changes }));
  }

  function startGeneration(allowsMissingPhotos: boolean): void {
    Keyboard.dismiss();
    generation.start({ selection, choices, allowsMissingPhotos });
  }

  if (generation.isRunning) {
    return <GenerationProgress progress={generation.progress} onCancel={generation.cancel} />;
  }
  return (
    <Screen>
      <BuilderHeader projectId={selection.projectId} />
      <ScreenBody>
        <ScreenTitle title={t('report.builder.title')} />
        <GenerationFailureNotice
          failure={generation.failure}
          onAllowMissingPhotos={() => startGeneration(true)}
          onDismiss={generation.cancel}
        />
        <SelectionFields
          selection={selection}
          summary={summary}
          includeDaySheets={choices.includeDaySheets}
          onChange={setSelection}
        />
        <BuilderNotices summary={summary} choices={choices} />
        <CoverFields
          choices={choices}
          defaultTitle={getDefaultReportTitle(language, selection)}
          onChange={changeChoices}
        />
        <IncludeSwitches choices={choices} summary={summary} onChange={changeChoices} />
        <ReportLanguageField
          choice={choices.language}
          language={language}
          onChange={(choice) => changeChoices({ language: choice })}
        />
      </ScreenBody>
      <BottomBar>
        <SizeEstimate summary={summary} choices={choices} />
        <Button
          label={t('report.builder.generate')}
          icon={FileText}
          isDisabled={summary && !hasReportContent(summary, choices.includeDaySheets)}
          onPress={() => startGeneration(false)}
        />
      </BottomBar>
      {discardDialog}
    </Screen>
  );
}
