import { expect, it } from 'vitest';

import { addEntry, createPhotos, createRequest, openReportPhone } from '../../test/reportFixtures';
import { selectNumberedEntries } from './loadChunk';
import { listOutlineEntries, selectOutline } from './reportOutline';

it('leaves out a photo that was added after the outline was read', async () => {
  const phone = await openReportPhone();
  await addEntry(phone, { photos: await createPhotos(phone, 2) });
  const { selection, choices } = createRequest(phone);
  const [entry] = listOutlineEntries(
    await phone.store.read((db) => selectOutline(db, selection, choices)),
  );
  const earlierOutline = [{ ...entry, photos: entry.photos.slice(0, 1) }];

  const [{ photos }] = await phone.store.read((db) => selectNumberedEntries(db, earlierOutline));

  expect(photos).toHaveLength(1);
});
