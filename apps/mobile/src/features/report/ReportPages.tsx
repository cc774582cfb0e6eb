import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useServices } from '../../shell/servicesContext';
import { EmptyState } from '../../ui/EmptyState';
import { ScreenBody } from '../../ui/Screen';
import { Skeleton, SkeletonGroup } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { createStyles, useColors } from '../../ui/theme';
import { FIXED_COLORS, RADIUS, SCREEN_MARGIN, SPACING } from '../../ui/tokens';

interface ReportPagesProps {
  /** Absent until the PDF is on this phone. */
  uri: string | null | undefined;
  hasDownloadFailed: boolean;
}

export function ReportPages({ uri, hasDownloadFailed }: ReportPagesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { PdfView, reportError } = useServices();
  const [position, setPosition] = useState<{ pageNumber: number; pageCount: number } | null>(null);
  const [isUnreadable, setIsUnreadable] = useState(false);

  if (!uri && !hasDownloadFailed) return <PageSkeleton />;
  if (!uri || isUnreadable) {
    return (
      <ScreenBody>
        <EmptyState
          icon={uri ? FileX : CloudOff}
          title={t(uri ? 'report.preview.unreadableTitle' : 'report.preview.notDownloadedTitle')}
          message={t(
            uri ? 'report.preview.unreadableMessage' : 'report.preview.notDownloadedMessage',
          )}
        />
      </ScreenBody>
    );
  }
  return (
    <View style={styles.pages}>
      {/* The pages cover it, should a viewer draw them without reporting a position. */}
      {!position && (
        <ActivityIndicator
          accessible
          role="progressbar"
          aria-label={t('common.loading')}
          size="large"
          color={colors.secondaryText}
          style={StyleSheet.absoluteFill}
        />
      )}
      <PdfView
        uri={uri}
        onPageChange={(pageIndex, pageCount) =>
          setPosition({ pageNumber: pageIndex + 1, pageCount })
        }
        onError={(error) => {
          reportError(error);
          setIsUnreadable(true);
        }}
      />
      {position && (
        <View style={styles.position}>
          <Text variant="tag" isTabular style={styles.positionText}>
            {t('report.preview.page', position)}
          </Text>
        </View>
      )}
    </View>
  );
}

export function PageSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.pages}>
      <SkeletonGroup style={styles.skeleton}>
        <Skeleton width="70%" height={24} />
        <Skeleton width="40%" />
        <Skeleton height={160} />
        <Skeleton />
        <Skeleton />
        <Skeleton width="60%" />
      </SkeletonGroup>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pages: { flex: 1, overflow: 'hidden', backgroundColor: colors.divider },
  position: {
    position: 'absolute',
    bottom: SPACING.md,
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.full,
    backgroundColor: FIXED_COLORS.photoScrim,
    pointerEvents: 'none',
  },
  positionText: { color: FIXED_COLORS.onPhoto },
  skeleton: {
    margin: SCREEN_MARGIN,
    paddingHorizontal: SPACING.xl,
    paddingVertical: 2 * SPACING.xxl,
    backgroundColor: colors.surface,
  },
}));
