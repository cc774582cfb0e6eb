import type { Photo } from '@sitelog/protocol';
import { Image } from 'expo-image';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { isRightToLeft } from '../../ui/layoutDirection';
import { Notice } from '../../ui/Notice';
import { BottomBar } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SPACING } from '../../ui/tokens';
import { PhotoTimes } from '../media/PhotoTimes';
import { useFileUriQuery } from '../media/queries';
import { PhotoActions } from './PhotoActions';
import { PhotoCaption } from './PhotoCaption';
import { ZoomableView, type ZoomHandle } from './ZoomableView';

interface PhotoPageProps {
  photo: Photo;
  index: number;
  total: number;
  tzOffsetMin: number;
  onStep(step: number): void;
  onRemove(): void;
}

export function PhotoPage(props: PhotoPageProps): ReactNode {
  const { photo, index, total, tzOffsetMin, onStep, onRemove } = props;
  const { t } = useTranslation();
  const zoomRef = useRef<ZoomHandle>(null);
  const [isZoomed, setIsZoomed] = useState(false);
  // The choice is kept with the version that it hides, so that a new mark-up is always shown.
  const [hiddenFileId, setHiddenFileId] = useState<string | null>(null);
  const showsOriginal = hiddenFileId !== null && hiddenFileId === photo.annotatedFileId;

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
        <IconButton label={t('capture.photos.remove')} icon={Trash2} onPress={onRemove} />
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
              onPress={() => setHiddenFileId(null)}
            />
            <Chip
              label={t('entry.photos.original')}
              isSelected={showsOriginal}
              onPress={() => setHiddenFileId(photo.annotatedFileId)}
            />
          </View>
        )}
        <PhotoCaption photo={photo} />
        <View accessible>
          <PhotoTimes photo={photo} tzOffsetMin={tzOffsetMin} variant="secondary" isCentered />
        </View>
        <PhotoActions photoId={photo.id} index={index} total={total} onStep={onStep} />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
});
