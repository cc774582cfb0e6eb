import type { PickedPhoto } from '@sitelog/core';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import type { PhotoPicker } from '../../services';
import { deleteIfExists } from '../storage/deleteIfExists';
import { getExifTime } from './exifTime';
import { encodePng, imageProcessor, writeJpeg } from './imageProcessor';

const JPEG_QUALITY = 0.9;

async function convertToJpeg({ uri, mimeType }: ImagePicker.ImagePickerAsset): Promise<string> {
  if (mimeType === 'image/jpeg') return uri;
  const jpeg = await writeJpeg(uri, JPEG_QUALITY);
  deleteIfExists(new File(uri));
  return jpeg.uri;
}

/** Only library picks request EXIF data, which tells them from camera photos after a restart. */
function readPhotos({ assets }: ImagePicker.ImagePickerResult): Promise<PickedPhoto[]> {
  return Promise.all(
    (assets ?? []).map(async (asset) => ({
      uri: await convertToJpeg(asset),
      isImported: Boolean(asset.exif),
      takenAt: asset.exif ? getExifTime(asset.exif) : null,
    })),
  );
}

export const photoPicker: PhotoPicker = {
  async takePhoto() {
    // At 1, Android keeps the camera's own JPEG, whereas iOS would encode one three times as large.
    const quality = Platform.OS === 'android' ? 1 : JPEG_QUALITY;
    return readPhotos(await ImagePicker.launchCameraAsync({ mediaTypes: 'images', quality }));
  },

  async pickPhotos(maxCount) {
    // A selectionLimit of 0 means no limit.
    if (maxCount < 1) return [];
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
      quality: 1,
      exif: true,
    });
    const photos = await readPhotos(result);
    return photos.map((photo) => ({ ...photo, isImported: true }));
  },

  async pickLogo() {
    // At quality 1 and without editing, both platforms keep a PNG's transparency.
    const result = await ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
    const uri = result.assets?.[0]?.uri;
    if (!uri) return null;
    return { ...(await imageProcessor.getSize(uri)), encodePng: (size) => encodePng(uri, size) };
  },

  async takePendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    if (result === null) return [];
    if ('code' in result) throw new Error(`image picker failed: ${result.message}`);
    return readPhotos(result);
  },
};
