import type { ReportChoices, ReportSummary } from '@sitelog/core';
import { AUDIO_LINK_LIFETIME_DAYS, MAX_LINE_LENGTH } from '@sitelog/protocol';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Flag from 'lucide-react-native/icons/flag';
import Image from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../ui/Card';
import { SwitchRow } from '../../ui/ListRow';
import { TextField } from '../../ui/TextField';

interface ChoiceFieldsProps {
  choices: ReportChoices;
  onChange(changes: Partial<ReportChoices>): void;
}

export function CoverFields({
  choices,
  defaultTitle,
  onChange,
}: ChoiceFieldsProps & { defaultTitle: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('report.cover.heading')}>
      <TextField
        label={t('report.cover.title')}
        value={choices.title}
        placeholder={defaultTitle}
        maxLength={MAX_LINE_LENGTH}
        returnKeyType="done"
        onChangeText={(title) => onChange({ title })}
      />
      <TextField
        label={t('report.cover.inspector')}
        value={choices.inspectorName}
        placeholder={t('report.cover.inspectorPlaceholder')}
        maxLength={MAX_LINE_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onChangeText={(inspectorName) => onChange({ inspectorName })}
      />
    </ListGroup>
  );
}

export function IncludeSwitches({
  choices,
  summary,
  onChange,
}: ChoiceFieldsProps & { summary: ReportSummary | undefined }): ReactNode {
  const { t } = useTranslation();
  const { sheetCount = 0, earlierDefectCount = 0 } = summary ?? {};
  const audioLinksHint = t('report.include.audioLinksHint', { dayCount: AUDIO_LINK_LIFETIME_DAYS });
  return (
    <ListGroup title={t('report.include.heading')}>
      <SwitchRow
        icon={ClipboardList}
        title={t('report.include.daySheets')}
        subtitle={sheetCount > 0 ? t('report.include.dayCount', { count: sheetCount }) : undefined}
        isOn={choices.includeDaySheets}
        onChange={(includeDaySheets) => onChange({ includeDaySheets })}
      />
      {earlierDefectCount > 0 && (
        <SwitchRow
          icon={Flag}
          title={t('report.include.earlierDefects')}
          subtitle={t('report.include.earlierDefectCount', { count: earlierDefectCount })}
          isOn={choices.includeEarlierDefects}
          onChange={(includeEarlierDefects) => onChange({ includeEarlierDefects })}
        />
      )}
      <SwitchRow
        icon={Image}
        title={t('report.include.photos')}
        isOn={choices.includePhotos}
        onChange={(includePhotos) => onChange({ includePhotos })}
      />
      <SwitchRow
        icon={MapPin}
        title={t('report.include.gps')}
        isOn={choices.includeGps}
        onChange={(includeGps) => onChange({ includeGps })}
      />
      <SwitchRow
        icon={AudioLines}
        title={t('report.include.audioLinks')}
        subtitle={choices.includeAudioLinks ? audioLinksHint : undefined}
        isOn={choices.includeAudioLinks}
        onChange={(includeAudioLinks) => onChange({ includeAudioLinks })}
      />
    </ListGroup>
  );
}
