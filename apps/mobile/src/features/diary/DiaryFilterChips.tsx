import type { DiaryFilter } from '@sitelog/core';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { Chip, ChipRow } from '../../ui/Chip';
import { CATEGORIES } from '../details/categoryTags';

interface DiaryFilterChipsProps {
  filter: DiaryFilter;
  onChange(filter: DiaryFilter): void;
}

export function DiaryFilterChips({ filter, onChange }: DiaryFilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { category, latestDate } = filter;
  return (
    <ChipRow>
      {latestDate !== undefined && (
        <Chip
          label={t('diary.upToDate', { date: formatDate(latestDate) })}
          accessibilityLabel={t('diary.backToLatest')}
          icon={Calendar}
          endIcon={X}
          onPress={() => onChange({ category })}
        />
      )}
      <Chip
        label={t('diary.filters.all')}
        isSelected={category === undefined}
        onPress={() => onChange({ latestDate })}
      />
      {CATEGORIES.map((candidate) => (
        <Chip
          key={candidate}
          label={t(`diary.filters.${candidate}`)}
          isSelected={candidate === category}
          onPress={() => onChange({ latestDate, category: candidate })}
        />
      ))}
    </ChipRow>
  );
}
