import type { EntryView } from '@sitelog/core';
import { useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { LoadingScreen } from '../../shell/LoadingScreen';
import { NotFoundScreen } from '../../shell/NotFoundScreen';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Screen, ScreenBody } from '../../ui/Screen';
import { ScreenHeader, ScreenTitle } from '../../ui/ScreenHeader';
import { Touchable } from '../../ui/Touchable';
import { CloseDefectBar } from '../defects/CloseDefectBar';
import { RepairedDefectLink } from '../defects/RepairLinks';
import { getCategoryTag } from '../details/categoryTags';
import { DetailsSection } from '../details/DetailsSection';
import { EntryPlayer } from '../player/EntryPlayer';
import { AddPhotoButtons } from './AddPhotoButtons';
import { EntryFacts } from './EntryFacts';
import { EntryMenu, type EntryAction } from './EntryMenu';
import { EntryPhotos } from './EntryPhotos';
import { DeleteEntryDialog, TitleSheet, TranscriptSheet } from './EntrySheets';
import { MoveEntrySheet } from './MoveEntrySheet';
import { useEntryQuery } from './queries';
import { RemovePhotoSheet } from './RemovePhotoSheet';
import { RetrySheet } from './RetrySheet';
import { TranscriptSection } from './TranscriptSection';
import { useEntryTitle } from './useEntryTitle';

type Overlay = 'menu' | 'transcript' | EntryAction;

function EntryDetail({ entry }: { entry: EntryView }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const overlayProps = { entry, onClose: () => setOverlay(null) };
  const { recordedAt, tzOffsetMin, transcript } = entry;
  const title = useEntryTitle(entry);
  const subtitle = [formatDateTime(recordedAt, tzOffsetMin), entry.siteLocation]
    .filter(Boolean)
    .join(' · ');

  return (
    <Screen>
      <ScreenHeader title={getCategoryTag(t, entry)?.label}>
        <IconButton
          label={t('common.moreActions')}
          icon={Ellipsis}
          onPress={() => setOverlay('menu')}
        />
      </ScreenHeader>
      <ScreenBody>
        <Touchable
          label={`${title}, ${subtitle}`}
          accessibilityHint={t(entry.title === null ? 'entry.addTitle' : 'entry.editTitle')}
          onPress={() => setOverlay('title')}
        >
          <ScreenTitle title={title} subtitle={subtitle} />
        </Touchable>
        <RepairedDefectLink entry={entry} />
        {entry.photos.length > 0 && <EntryPhotos entry={entry} />}
        {transcript && (
          <Card>
            {entry.clips.length > 0 && <EntryPlayer clips={entry.clips} />}
            <TranscriptSection
              entry={entry}
              transcript={transcript}
              onEdit={() => setOverlay('transcript')}
              onRetry={() => setOverlay('retry')}
            />
          </Card>
        )}
        <AddPhotoButtons entry={entry} />
        <DetailsSection entry={entry} />
        <EntryFacts entry={entry} />
      </ScreenBody>
      {entry.category === 'defect' && entry.defectClosedAt === null && (
        <CloseDefectBar defect={entry} />
      )}

      {overlay === 'menu' && <EntryMenu {...overlayProps} onOpen={setOverlay} />}
      {overlay === 'title' && <TitleSheet {...overlayProps} />}
      {overlay === 'transcript' && <TranscriptSheet {...overlayProps} />}
      {overlay === 'retry' && <RetrySheet {...overlayProps} />}
      {overlay === 'removePhoto' && <RemovePhotoSheet {...overlayProps} />}
      {overlay === 'move' && <MoveEntrySheet {...overlayProps} />}
      {overlay === 'delete' && <DeleteEntryDialog {...overlayProps} />}
    </Screen>
  );
}

export function EntryScreen(): ReactNode {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const entry = useEntryQuery(entryId).data;
  if (entry === undefined) return <LoadingScreen cardHeights={[180, 190, 130]} />;
  if (entry === null) return <NotFoundScreen />;
  return <EntryDetail entry={entry} />;
}
