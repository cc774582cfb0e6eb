import { chooseFiles, createPictures, waitForCopies } from '../../support/pictures';
import type { Scenes } from '../scene';

export const scenes: Scenes = {
  'entry-photos-full': async (phone, capture) => {
    const entry = {
      title: 'East scaffold, bay 4',
      text: 'Toe board missing on the east scaffold.',
      daysAgo: 2,
      photos: ['scaffold'],
    };
    const [{ entries }] = await phone.signIn({
      projects: [{ name: 'Dock Street Block B', entries: [entry] }, { name: 'Mill Lane Homes' }],
      isSynced: true,
    });
    await phone.set('device', { network: 'airplane' });
    await phone.open(`/entries/${entries[0].entryId}`);
    await chooseFiles(phone, 'From library', await createPictures(2));
    await phone.page.getByRole('button', { name: 'Photo 3 of 3' }).waitFor();
    await waitForCopies(phone);
    await capture('entry-photos-added');

    await phone.press('More actions');
    await phone.press('Move to another project');
    await phone.waitForText('Mill Lane Homes');
    await capture('entry-move');
    await phone.press(/^Mill Lane Homes$/);
    await phone.waitForText('It keeps its recorded time');
    await capture('entry-move-confirmation');
    await phone.page.route('**/media/**', (route) => route.abort());
    await phone.set('device', { network: 'wifi' });
    await phone.press('Move entry');
    await phone.waitForText('This entry isn’t fully uploaded');
    await capture('entry-move-uploading');
    await phone.set('device', { network: 'airplane' });
    await phone.press('Cancel');

    await phone.press('More actions');
    await phone.press('Remove a photo');
    await phone.waitForText('Remove which photo?');
    await capture('entry-photos-choose');
    await phone.press('Photo 3 of 3');
    await phone.waitForText('Remove this photo?');
    await capture('entry-photos-remove');
    await phone.press(/^Remove photo$/);

    await phone.press('Photo 2 of 2');
    await phone.waitForText('Added later ·');
    await capture('photo-viewer-added');
    await phone.press('Close');
    await phone.press(/^History/);
    await phone.waitForText('Photo 2 added');
    await capture('history-photos');
    await phone.press(/^Back$/);

    await phone.set('queryFaults', { failingPattern: 'insert into "photos"' });
    await phone.press('Add photo');
    await phone.press('Shutter');
    await phone.waitForText('Not every photo has been added');
    await capture('entry-photos-unfinished');
    await phone.set('queryFaults', { failingPattern: null });
    await phone.press('Try again');
    await phone.page.getByRole('button', { name: 'Photo 3 of 3' }).waitFor();

    await chooseFiles(phone, 'From library', await createPictures(17));
    await phone.waitForText('An entry holds 20 photos');
  },
};
