import type { PhotoPicker } from '../../src/services';
import { PICTURE_NAMES } from '../demo/pictures';
import { Camera } from './components/Camera';
import { showOverlay } from './components/SystemDialog';
import { chooseLogoFile, choosePhotoFiles } from './photoFiles';

export function createPhotoPicker(): PhotoPicker {
  let openCount = 0;
  return {
    async takePhoto() {
      const pictureName = PICTURE_NAMES[openCount++ % PICTURE_NAMES.length] ?? 'scaffold';
      const uris = await showOverlay<string[]>((close) => (
        <Camera pictureName={pictureName} onClose={close} />
      ));
      return uris.map((uri) => ({ uri, isImported: false, takenAt: null }));
    },
    async pickPhotos(maxCount) {
      const uris = await choosePhotoFiles(maxCount);
      return uris.map((uri) => ({ uri, isImported: true, takenAt: null }));
    },
    pickLogo: chooseLogoFile,
    takePendingPhotos: async () => [],
  };
}
