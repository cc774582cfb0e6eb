import type { CsvFormat } from '@sitelog/core';
import FolderDown from 'lucide-react-native/icons/folder-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { OptionRow } from '../../ui/ListRow';
import { BottomBar, Screen, ScreenBody } from '../../ui/Screen';
import { ScreenHeader, ScreenTitle } from '../../ui/ScreenHeader';
import { ScreenSkeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { ExportContents } from './ExportContents';
import { ExportIllustration } from './ExportIllustration';
import { useExportSummaryQuery } from './queries';

const CSV_FORMATS: CsvFormat[] = ['decimalPoint', 'decimalComma'];

interface ExportFormProps {
  projectId: string;
  projectName: string | undefined;
  csvFormat: CsvFormat;
  failureNotice: ReactNode;
  onChangeCsvFormat(csvFormat: CsvFormat): void;
  onStart(): void;
}

export function ExportForm(props: ExportFormProps): ReactNode {
  const { projectId, projectName, csvFormat, failureNotice, onChangeCsvFormat, onStart } = props;
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const summary = useExportSummaryQuery(projectId).data;
  const title = <ScreenTitle title={t('projectExport.title')} subtitle={projectName} />;

  if (!summary || summary.entryCount + summary.dayCount + summary.reportCount === 0) {
    return (
      <Screen>
        <ScreenHeader />
        <ScreenBody>
          {summary && title}
          {summary ? (
            <EmptyState
              illustration={<ExportIllustration />}
              title={t('projectExport.emptyTitle')}
              message={t('projectExport.emptyMessage')}
            />
          ) : (
            <ScreenSkeleton cardHeights={[200, 124]} />
          )}
        </ScreenBody>
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>
        {title}
        {failureNotice}
        <ExportContents summary={summary} />
        <ListGroup title={t('projectExport.format.title')} footer={t('projectExport.format.hint')}>
          {CSV_FORMATS.map((format) => (
            <OptionRow
              key={format}
              role="radio"
              title={t(`projectExport.format.${format}`)}
              subtitle={t(`projectExport.format.${format}Regions`)}
              isChecked={format === csvFormat}
              onPress={() => onChangeCsvFormat(format)}
            />
          ))}
        </ListGroup>
      </ScreenBody>
      <BottomBar>
        <Text variant="secondary" isCentered>
          {t('projectExport.size', { size: formatSize(summary.estimatedBytes) })}
        </Text>
        <Button label={t('projectExport.start')} icon={FolderDown} onPress={onStart} />
      </BottomBar>
    </Screen>
  );
}
