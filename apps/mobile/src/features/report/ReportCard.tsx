import { formatDateRange, getReportReference, type ReportView } from '@sitelog/core';
import { router } from 'expo-router';
import Files from 'lucide-react-native/icons/files';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { Tag, TagRow } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsCompactWidth } from '../../ui/useIsCompactWidth';
import { AudioLinkTag } from './AudioLinkTag';
import { useSendReportMutation } from './queries';
import { CoverThumbnail } from './ReportIllustration';
import { ReportMenu } from './ReportMenu';

export function ReportCard({ report }: { report: ReportView }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompactWidth = useIsCompactWidth();
  const { locale, formatSize, formatDateTime } = useFormatters();
  const sending = useSendReportMutation(report);
  const volumeCount = report.fileIds.length;
  const period = formatDateRange(report, locale);
  const facts = t('report.list.facts', {
    entries:
      report.entryCount > 0
        ? t('common.entryCount', { count: report.entryCount })
        : t('report.include.daySheets'),
    size: formatSize(report.sizeBytes),
    // A non-breaking hyphen keeps it on one line.
    reference: getReportReference(report.id).replace('-', '\u2011'),
  });
  const created = t('report.list.created', { date: formatDateTime(report.createdAt) });
  const shareActions = report.fileIds.map((_fileId, volumeIndex) => ({
    title:
      volumeCount > 1
        ? t('report.preview.shareVolume', { volumeNumber: volumeIndex + 1 })
        : t('report.preview.share'),
    icon: Share,
    onPress: () => sending.mutate({ destination: 'share', volumeIndex }),
  }));

  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <Touchable
          label={[report.title, period, facts, created].join(', ')}
          onPress={() => router.navigate(`/reports/${report.id}`)}
          style={styles.summary}
        >
          {!isCompactWidth && <CoverThumbnail />}
          <View style={styles.texts}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {report.title}
            </Text>
            <Text variant="secondary">{period}</Text>
            <Text variant="caption">{facts}</Text>
            <Text variant="caption">{created}</Text>
          </View>
        </Touchable>
        <ReportMenu report={report} leadingActions={shareActions} />
      </View>
      {(volumeCount > 1 || report.includeAudioLinks) && (
        <TagRow>
          {volumeCount > 1 && (
            <Tag
              tone="neutral"
              icon={Files}
              label={t('report.list.volumeCount', { count: volumeCount })}
            />
          )}
          <AudioLinkTag report={report} />
        </TagRow>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'flex-start', marginEnd: -SPACING.md },
  summary: { flex: 1, flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
}));
