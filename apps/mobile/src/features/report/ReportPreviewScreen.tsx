import type { ReportView } from '@sitelog/core';
import { useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NotFoundScreen } from '../../shell/NotFoundScreen';
import { Button } from '../../ui/Button';
import { Chip, ChipRow } from '../../ui/Chip';
import { BottomBar, Screen } from '../../ui/Screen';
import { goBack, ScreenHeader } from '../../ui/ScreenHeader';
import { TagRow } from '../../ui/Tag';
import { SCREEN_MARGIN, SPACING } from '../../ui/tokens';
import { useFileUriQuery } from '../media/queries';
import { AudioLinkTag } from './AudioLinkTag';
import { useSendReportMutation, useReportQuery } from './queries';
import { ReportMenu } from './ReportMenu';
import { PageSkeleton, ReportPages } from './ReportPages';

export function ReportPreviewScreen(): ReactNode {
  const { reportId } = useLocalSearchParams<{ reportId: string }>();
  const { data: report } = useReportQuery(reportId);

  if (report === null) return <NotFoundScreen />;
  if (report) return <ReportPreview report={report} />;
  return (
    <Screen>
      <ScreenHeader />
      <PageSkeleton />
    </Screen>
  );
}

function ReportPreview({ report }: { report: ReportView }): ReactNode {
  const { t } = useTranslation();
  const [volumeIndex, setVolumeIndex] = useState(0);
  const fileId = report.fileIds[volumeIndex];
  const { data: uri, errorUpdateCount } = useFileUriQuery(fileId ? { fileId } : null);
  const sending = useSendReportMutation(report);
  const hasSeveralVolumes = report.fileIds.length > 1;
  const isDisabled = !uri || sending.isPending;

  return (
    <Screen>
      <ScreenHeader title={report.title}>
        <ReportMenu report={report} onDeleted={goBack} />
      </ScreenHeader>
      {hasSeveralVolumes && (
        <View style={styles.strip}>
          <ChipRow>
            {report.fileIds.map((id, index) => (
              <Chip
                key={id}
                label={t('report.preview.volume', { volumeNumber: index + 1 })}
                isSelected={index === volumeIndex}
                onPress={() => setVolumeIndex(index)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {report.includeAudioLinks && (
        <View style={[styles.strip, styles.centered]}>
          <TagRow>
            <AudioLinkTag report={report} />
          </TagRow>
        </View>
      )}
      <ReportPages key={fileId} uri={uri} hasDownloadFailed={errorUpdateCount > 0} />
      <BottomBar isRow>
        <Button
          label={t('report.preview.save')}
          icon={Download}
          variant="outline"
          isDisabled={isDisabled}
          style={styles.button}
          onPress={() => sending.mutate({ destination: 'save', volumeIndex })}
        />
        <Button
          label={
            hasSeveralVolumes
              ? t('report.preview.shareVolume', { volumeNumber: volumeIndex + 1 })
              : t('report.preview.share')
          }
          icon={Share}
          isDisabled={isDisabled}
          style={styles.button}
          onPress={() => sending.mutate({ destination: 'share', volumeIndex })}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  centered: { alignItems: 'center' },
  button: { flexGrow: 1 },
});
