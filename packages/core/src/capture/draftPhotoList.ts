import type { Store } from '../database/store';
import { getDraftContent, type DraftPhoto } from './draft';
import type { DraftWriter } from './draftWriter';
import type { PhotoList } from './photoImport';

export function createDraftPhotoList(
  store: Store,
  writer: DraftWriter,
  projectId: string,
): PhotoList {
  const getPhotos = async (): Promise<DraftPhoto[]> =>
    (await getDraftContent(store, projectId)).photos;
  return {
    getPhotos,
    countPhotos: async () => (await getPhotos()).length,
    updatePhotos: (getNewPhotos) =>
      writer.update(projectId, ({ photos }) => ({ photos: getNewPhotos(photos) })),
    onOriginalsStored: () => writer.locate(projectId),
  };
}
