import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue, type ViewProps } from 'react-native';

import { useColors } from './theme';
import { RADIUS, SPACING } from './tokens';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** Holds the place of content that is loading. By default it stands for a line of text. */
export function Skeleton({ width = '100%', height = 12, radius = 6 }: SkeletonProps): ReactNode {
  const backgroundColor = useColors().divider;
  return <View style={{ width, height, borderRadius: radius, backgroundColor }} />;
}

/** Tells a screen reader that the skeletons inside it are loading. */
export function SkeletonGroup({ style, ...props }: ViewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, style]}
      {...props}
    />
  );
}

/** The loading state of a screen that has a large title above cards. */
export function ScreenSkeleton({ cardHeights }: { cardHeights: number[] }): ReactNode {
  return (
    <SkeletonGroup>
      <Skeleton width="62%" height={32} radius={RADIUS.tag} />
      <Skeleton width="44%" height={15} />
      {cardHeights.map((height, index) => (
        <Skeleton key={index} height={height} radius={RADIUS.card} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACING.md } });
