import type { DefectList, EntryView } from '@sitelog/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingScreen } from '../../shell/LoadingScreen';
import { NotFoundScreen } from '../../shell/NotFoundScreen';
import { Chip, ChipRow } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader, ScreenTitle } from '../../ui/ScreenHeader';
import { ScreenList } from '../../ui/ScreenList';
import { Skeleton, SkeletonGroup } from '../../ui/Skeleton';
import { RADIUS } from '../../ui/tokens';
import { useProjectQuery } from '../projects/queries';
import { DefectCard } from './DefectCard';
import { DefectsIllustration } from './DefectsIllustration';
import { useDefectCountsQuery, useDefectList } from './queries';

const LISTS: DefectList[] = ['open', 'closed'];
const CARD_HEIGHT = 164;

/** The id alone can repeat, because a defect that moves down stays in a stale page above. */
function getDefectKey({ id, defectDueDate, defectClosedAt }: EntryView): string {
  return [id, defectDueDate, defectClosedAt].join();
}

export function DefectsScreen(): ReactNode {
  const { t } = useTranslation();
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const [list, setList] = useState<DefectList>('open');
  const project = useProjectQuery(projectId).data;
  const counts = useDefectCountsQuery(projectId).data;
  const { items, isPlaceholderData, pagingProps } = useDefectList(projectId, list);
  const defects = isPlaceholderData ? undefined : items;

  if (project === null) return <NotFoundScreen />;
  if (!project || !counts) return <LoadingScreen cardHeights={[48, CARD_HEIGHT, CARD_HEIGHT]} />;
  const hasDefects = counts.open + counts.closed > 0;
  const emptyKey = `defects.list.empty.${hasDefects ? list : 'none'}` as const;

  return (
    <Screen>
      <ScreenHeader />
      <ScreenList
        data={defects ?? []}
        keyExtractor={getDefectKey}
        renderItem={({ item }) => <DefectCard defect={item} />}
        {...pagingProps}
        header={
          <>
            <ScreenTitle title={t('defects.list.title')} subtitle={project.name} />
            {hasDefects && (
              <ChipRow>
                {LISTS.map((option) => (
                  <Chip
                    key={option}
                    label={t(`defects.list.${option}`, { total: counts[option] })}
                    isSelected={option === list}
                    onPress={() => setList(option)}
                  />
                ))}
              </ChipRow>
            )}
          </>
        }
        placeholder={
          defects ? (
            <EmptyState
              illustration={<DefectsIllustration />}
              title={t(`${emptyKey}.title`)}
              message={t(`${emptyKey}.message`)}
            />
          ) : (
            <SkeletonGroup>
              <Skeleton height={CARD_HEIGHT} radius={RADIUS.card} />
            </SkeletonGroup>
          )
        }
      />
    </Screen>
  );
}
