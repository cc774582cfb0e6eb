import type { ProjectSummary } from '@sitelog/core';
import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { IconButton } from '../../ui/IconButton';
import { DrawnCover } from '../../ui/illustrations/DrawnCover';
import { Skeleton, SkeletonGroup } from '../../ui/Skeleton';
import { SwipeRow } from '../../ui/SwipeRow';
import { Tag, TagRow, type TagProps } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { StoredImage } from '../media/StoredImage';
import { useIsDeletedElsewhere, useOverdueDefectCountQuery } from './queries';
import { useProjectActions } from './useProjectActions';

const COVER_HEIGHT = 112;

function useActivityText({ entryCount, lastEntry }: ProjectSummary): string {
  const { t } = useTranslation();
  const { formatDate, formatTime, getRelativeDay } = useFormatters();
  if (!lastEntry) return t('projects.noEntries');

  const day = getRelativeDay(lastEntry.localDate);
  const time = formatTime(lastEntry.recordedAt, lastEntry.tzOffsetMin);
  const lastActivity = day
    ? t('projects.dayAndTime', { day, time })
    : formatDate(lastEntry.localDate);
  return `${t('common.entryCount', { count: entryCount })} · ${lastActivity}`;
}

interface ProjectTag extends Pick<TagProps, 'label' | 'icon'> {
  /** For a screen reader, which gets no help from the icon. */
  spokenLabel?: string;
}

function useProjectTags({ id, openDefectCount: count }: ProjectSummary): ProjectTag[] {
  const { t } = useTranslation();
  const overdueCount = useOverdueDefectCountQuery(id).data ?? 0;
  const isDeleted = useIsDeletedElsewhere(id);

  const tags: ProjectTag[] = [];
  if (isDeleted) tags.push({ icon: Trash2, label: t('projects.deletedElsewhere') });
  if (count > 0) {
    const spokenLabel = t('projects.openDefectsLabel', { count });
    tags.push({ icon: Flag, label: t('projects.openDefects', { count }), spokenLabel });
  }
  if (overdueCount > 0) {
    tags.push({ icon: AlarmClock, label: t('projects.overdueDefects', { total: overdueCount }) });
  }
  return tags;
}

export const ProjectCard = memo(function ProjectCard({ project }: { project: ProjectSummary }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openMenu, swipeActions, overlay } = useProjectActions(project);
  const activityText = useActivityText(project);
  const { id, name, siteLabel, client, coverFileIds } = project;
  const tags = useProjectTags(project);
  const tagLabels = tags.map((tag) => tag.spokenLabel ?? tag.label);
  const subtitle = siteLabel ?? client;

  return (
    <>
      <SwipeRow actions={swipeActions}>
        {(isOpen) => (
          <View style={styles.card}>
            <Touchable
              label={[name, subtitle, activityText, ...tagLabels].filter(Boolean).join(', ')}
              onPress={isOpen ? undefined : () => router.navigate(`/projects/${id}`)}
              onLongPress={isOpen ? undefined : openMenu}
            >
              <View style={styles.cover}>
                {coverFileIds.length === 0 && <DrawnCover variant={parseInt(id.slice(-6), 16)} />}
                {coverFileIds.map((fileId, index) => (
                  <StoredImage
                    key={fileId}
                    source={{ fileId }}
                    style={{ flex: index === 0 ? 2 : 1 }}
                  />
                ))}
              </View>
              <View style={styles.details}>
                <View style={styles.titles}>
                  <Text variant="heading" numberOfLines={2}>
                    {name}
                  </Text>
                  {subtitle ? (
                    <Text variant="secondary" numberOfLines={2}>
                      {subtitle}
                    </Text>
                  ) : null}
                </View>
                <View style={styles.activity}>
                  <Text variant="secondary">{activityText}</Text>
                  {tags.length > 0 && (
                    <TagRow>
                      {tags.map(({ label, icon }) => (
                        <Tag key={label} tone="danger" icon={icon} label={label} />
                      ))}
                    </TagRow>
                  )}
                </View>
              </View>
            </Touchable>
            <View style={styles.menuButton}>
              <IconButton
                label={t('projects.actionsFor', { name })}
                icon={Ellipsis}
                fill={null}
                onPress={openMenu}
              />
            </View>
          </View>
        )}
      </SwipeRow>
      {overlay}
    </>
  );
});

export function ProjectCardSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.card}>
      <Skeleton height={COVER_HEIGHT} radius={0} />
      <View style={styles.skeletonLines}>
        <Skeleton width="58%" height={20} />
        <Skeleton width="42%" />
        <Skeleton width="50%" />
      </View>
    </SkeletonGroup>
  );
}

const useStyles = createStyles((colors) => ({
  card: { borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor: colors.surface },
  cover: { flexDirection: 'row', gap: 2, height: COVER_HEIGHT },
  details: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  titles: { paddingEnd: TOUCH_TARGET_SIZE - SPACING.md },
  activity: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  menuButton: { position: 'absolute', top: COVER_HEIGHT + SPACING.xs, end: SPACING.xs },
  skeletonLines: { gap: 14, padding: SPACING.lg, paddingTop: SPACING.xs },
}));
