import { getEntry, removeEntryPhoto, updatePhotoCaption } from '@sitelog/core';
import { createTestPhoto } from '@sitelog/core/test/factories';
import { screen, waitFor } from '@testing-library/react-native';

import { layOutCanvas } from '../../../test/captureDriver';
import { pressControl } from '../../../test/controls';
import { changeOnOtherPhone, openEntry } from '../../../test/diaryDriver';

async function openWithPhotos(photoCount: number, values = {}, options = {}) {
  const app = await openEntry(
    async (account) => ({
      photos: await Promise.all(Array.from({ length: photoCount }, () => createTestPhoto(account))),
      ...values,
    }),
    { isOffline: true, ...options },
  );
  const getPhotoIds = async () =>
    (await getEntry(app.getAccount().store, app.data)).photos.map(({ id }) => id);
  return { ...app, getPhotoIds };
}

describe('adding', () => {
  it('marks a library photo as added later, without a signal', async () => {
    const app = await openWithPhotos(1);
    app.photoPicker.queueLibraryPhoto();

    await pressControl('From library');

    expect(await screen.findByRole('button', { name: 'Photo 2 of 2, Added later' })).toBeVisible();
  });

  it('opens Annotate for a camera photo', async () => {
    const app = await openWithPhotos(0);
    app.photoPicker.queueCameraPhoto();

    await pressControl('Add photo');
    await layOutCanvas();

    expect(screen).toHavePathname('/annotate');
  });

  it('explains why the camera is needed when it is denied', async () => {
    await openWithPhotos(0, {}, { permissions: { camera: 'denied' } });

    await pressControl('Add photo');

    expect(await screen.findByText(/needs the camera to add site photos/)).toBeVisible();
  });

  it('gives way to an explanation at the limit', async () => {
    await openWithPhotos(20);

    await screen.findByText('An entry holds 20 photos. Remove one to add another.');

    expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  });

  it('returns to the entry with the photo after Android destroys the app', async () => {
    const app = await openWithPhotos(0);
    app.photoPicker.takePhoto.mockReturnValue(new Promise(() => undefined));
    await pressControl('Add photo');
    await waitFor(() => expect(app.photoPicker.takePhoto).toHaveBeenCalled());
    app.photoPicker.queuePendingPhoto();

    await app.restart();

    expect(await screen.findByRole('button', { name: 'Photo 1 of 1, Added later' })).toBeVisible();
  });

  it('offers another try for a camera photo that could not be processed', async () => {
    const app = await openWithPhotos(0);
    jest.spyOn(app.services.imageProcessor, 'resize').mockRejectedValueOnce(new Error('ENOSPC'));
    app.photoPicker.queueCameraPhoto();
    await pressControl('Add photo');

    await pressControl('Try again');

    expect(await screen.findByRole('button', { name: 'Photo 1 of 1, Added later' })).toBeVisible();
  });

  it('is listed in History with its own time', async () => {
    const app = await openWithPhotos(0);
    app.clock.setTime('2027-01-13T08:15:00.000Z');
    app.photoPicker.queueLibraryPhoto();
    await pressControl('From library');
    await screen.findByText('Added later');

    await pressControl(/^History/);

    await screen.findByText('Photo 1 added');
    expect(screen.getByText(/13 Jan 2027, 08:15 \(UTC\)$/)).toBeOnTheScreen();
  });
});

describe('removing', () => {
  async function askToRemoveSecondPhoto() {
    const app = await openWithPhotos(2);
    await pressControl('More actions');
    await pressControl('Remove a photo');
    await screen.findByText('Remove which photo?');
    await pressControl('Photo 2 of 2');
    await screen.findByText('Remove this photo?');
    return { ...app, initialIds: await app.getPhotoIds() };
  }

  it('deletes the chosen photo after a confirmation', async () => {
    const app = await askToRemoveSecondPhoto();

    await pressControl('Remove photo');

    await screen.findByText('Photo removed');
    expect(await app.getPhotoIds()).toEqual([app.initialIds[0]]);
  });

  it('keeps the photo when the user cancels', async () => {
    const app = await askToRemoveSecondPhoto();

    await pressControl('Cancel');

    expect(await app.getPhotoIds()).toHaveLength(2);
  });

  it('is not offered for the only photo of an entry without clips', async () => {
    await openWithPhotos(1, { clips: [] });

    await pressControl('More actions');

    await screen.findByText('Delete entry');
    expect(screen.queryByText('Remove a photo')).toBeNull();
  });

  it('is listed in History', async () => {
    await openWithPhotos(0, { photoRemovedAt: '2027-01-13T08:15:00.000Z' });

    await pressControl(/^History/);

    expect(await screen.findByText('Photo removed')).toBeOnTheScreen();
  });

  it('on another phone can be undone here, where the photo has an unsent caption', async () => {
    const app = await openWithPhotos(1, {}, { isSynced: true });
    const [photoId] = await app.getPhotoIds();
    await updatePhotoCaption(app.getAccount().store, photoId, 'Toe board');
    await changeOnOtherPhone(app.email, ({ store }) => removeEntryPhoto(store, app.data, photoId));
    app.setAirplaneMode(false);
    await pressControl(/^Needs attention/);

    await pressControl('Keep the photo');

    expect(await screen.findByText('Everything is backed up')).toBeOnTheScreen();
  });
});
