import { getExcerpt, type EntryView, type ReportDay } from '@sitelog/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { Divider } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { OptionRow } from '../../ui/ListRow';
import { createStyles } from '../../ui/theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { getCategoryTag } from '../details/categoryTags';

const MAX_EXCERPT_LENGTH = 56;

interface DayRowProps {
  day: ReportDay;
  /** Whether any of the day can be printed. */
  isIncluded: boolean;
  isChecked: boolean;
  isExpanded: boolean;
  onToggle(): void;
  onToggleExpanded(): void;
}

export function DayRow({
  day,
  isIncluded,
  isChecked,
  isExpanded,
  onToggle,
  onToggleExpanded,
}: DayRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const date = useFormatters().formatDate(day.date);
  const { entryCount: count, includedCount } = day;
  const entries =
    includedCount === count
      ? t('common.entryCount', { count })
      : t('report.entries.some', { count, includedCount });
  const contents = [count > 0 && entries, day.hasSheet && t('report.entries.daySheet')]
    .filter(Boolean)
    .join(' · ');
  return (
    <View style={[styles.day, !isExpanded && styles.cardEnd]}>
      {count > 0 ? (
        <IconButton
          label={t(isExpanded ? 'report.entries.hideDay' : 'report.entries.showDay', { date })}
          icon={isExpanded ? ChevronUp : ChevronDown}
          fill="fill"
          onPress={onToggleExpanded}
        />
      ) : (
        <View style={styles.sheetIcon}>
          <Icon icon={ClipboardList} color="secondaryText" />
        </View>
      )}
      <View style={styles.option}>
        <OptionRow
          role="checkbox"
          isStrong
          title={date}
          subtitle={isIncluded ? contents : t('report.entries.dayLeftOut')}
          isChecked={isChecked}
          onPress={onToggle}
        />
      </View>
    </View>
  );
}

interface EntryRowProps {
  entry: EntryView;
  isIncluded: boolean;
  isLast: boolean;
  onToggle(): void;
}

export function EntryRow({ entry, isIncluded, isLast, onToggle }: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const time = useFormatters().formatTime(entry.recordedAt, entry.tzOffsetMin);
  const text = getExcerpt(entry.title ?? entry.transcript?.text ?? '', MAX_EXCERPT_LENGTH);
  const photos =
    entry.photos.length > 0 ? t('common.photoCount', { count: entry.photos.length }) : null;
  return (
    <View style={[styles.entry, isLast && styles.cardEnd]}>
      <Divider />
      <OptionRow
        role="checkbox"
        title={text || (photos ?? t('report.entries.voiceNote'))}
        subtitle={[time, getCategoryTag(t, entry)?.label, text && photos]
          .filter(Boolean)
          .join(' · ')}
        isChecked={isIncluded}
        onPress={onToggle}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  day: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.sm,
    paddingStart: SPACING.md,
    paddingVertical: SPACING.xs,
    borderTopStartRadius: RADIUS.card,
    borderTopEndRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  sheetIcon: { width: TOUCH_TARGET_SIZE, alignItems: 'center' },
  option: { flex: 1 },
  entry: { paddingStart: SPACING.md + TOUCH_TARGET_SIZE, backgroundColor: colors.surface },
  cardEnd: { borderBottomStartRadius: RADIUS.card, borderBottomEndRadius: RADIUS.card },
}));
