import type { Photo } from '@sitelog/protocol';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import PenLine from 'lucide-react-native/icons/pen-line';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { isRightToLeft } from '../../ui/layoutDirection';
import { Notice } from '../../ui/Notice';
import { BottomBar } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useFileUriQuery } from '../media/queries';
import { PhotoCaption } from './PhotoCaption';
import { ZoomableView, type ZoomHandle } from './ZoomableView';

interface PhotoPageProps {
  photo: Photo;
  index: number;
  total: number;
  tzOffsetMin: number;
  onStep(step: number): void;
}

export function PhotoPage({ photo, index, total, tzOffsetMin, onStep }: PhotoPageProps): ReactNode {
  const { t } = useTranslation();
  const dateTime = useFormatters().formatDateTime(photo.takenAt, tzOffsetMin);
  const zoomRef = useRef<ZoomHandle>(null);
  const [isZoomed, setIsZoomed] = useState(false);
  const [showsOriginal, setShowsOriginal] = useState(false);

  const fileId = showsOriginal
    ? photo.originalFileId
    : (photo.annotatedFileId ?? photo.originalFileId);
  const fullSize = useFileUriQuery({ fileId });
  // The thumbnail has the annotations, so it cannot stand in for the original.
  const previewUri = useFileUriQuery(showsOriginal ? null : { fileId: photo.thumbnailFileId }).data;
  const uri = fullSize.data ?? previewUri;
  const position = { number: index + 1, total };

  return (
    <>
      <ScreenHeader exit="close" title={t('entry.photos.counter', position)}>
        <IconButton
          label={t(isZoomed ? 'entry.photos.zoomOut' : 'entry.photos.zoomIn')}
          icon={isZoomed ? ZoomOut : ZoomIn}
          onPress={() => zoomRef.current?.toggleZoom()}
        />
      </ScreenHeader>
      <ZoomableView
        ref={zoomRef}
        onZoomChange={setIsZoomed}
        onSwipe={(direction) => onStep(isRightToLeft() ? -direction : direction)}
      >
        {uri && (
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={t('entry.photos.open', position)}
            cachePolicy="none"
            contentFit="contain"
            // Android would otherwise decode at the view's size, which blurs when zoomed.
            allowDownscaling={!isZoomed}
            style={StyleSheet.absoluteFill}
          />
        )}
      </ZoomableView>
      <BottomBar>
        {!fullSize.data && fullSize.errorUpdateCount > 0 && (
          <Notice tone="warning" icon={CloudOff} title={t('entry.photos.previewOnly')} />
        )}
        {photo.annotatedFileId !== null && (
          <View style={styles.row}>
            <Chip
              label={t('entry.photos.markedUp')}
              isSelected={!showsOriginal}
              onPress={() => setShowsOriginal(false)}
            />
            <Chip
              label={t('entry.photos.original')}
              isSelected={showsOriginal}
              onPress={() => setShowsOriginal(true)}
            />
          </View>
        )}
        <PhotoCaption photo={photo} />
        <Text variant="secondary" isCentered style={styles.dateTime}>
          {t(photo.isImported ? 'entry.photos.imported' : 'entry.photos.taken', { dateTime })}
        </Text>
        <View style={styles.row}>
          {total > 1 && (
            <IconButton
              label={t('entry.photos.previous')}
              icon={ChevronLeft}
              isDisabled={index === 0}
              onPress={() => onStep(-1)}
            />
          )}
          <Button
            label={t('entry.photos.annotate')}
            icon={PenLine}
            onPress={() => router.navigate(`/annotate?photoId=${photo.id}`)}
            style={styles.main}
          />
          {total > 1 && (
            <IconButton
              label={t('entry.photos.next')}
              icon={ChevronRight}
              isDisabled={index === total - 1}
              onPress={() => onStep(1)}
            />
          )}
        </View>
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  dateTime: { marginBottom: SPACING.sm },
  main: { flex: 1 },
});
