import type { Scenes } from '../scene';

const ARROW = {
  crop: { x: 0, y: 0, width: 1600, height: 1200 },
  shapes: [
    {
      type: 'arrow',
      color: 'yellow',
      size: 24,
      start: { x: 300, y: 250 },
      end: { x: 760, y: 640 },
    },
  ],
};

export const scenes: Scenes = {
  'photo-viewer-original': async (phone, capture) => {
    const entry = {
      title: 'East scaffold, bay 4',
      time: '10:42',
      spokenLang: 'pl',
      originalText: 'Brak burty na wschodnim rusztowaniu. Pole zamknięte do czasu naprawy.',
      text: 'Toe board missing on the east scaffold. Bay closed until it is refitted.',
      clips: [6],
      photos: [{ picture: 'scaffold', annotation: ARROW }, 'brickwork'],
    };
    const [{ entries }] = await phone.signIn({
      projects: [{ name: 'Dock Street Block B', entries: [entry] }],
      isSynced: true,
    });
    await phone.open(`/entries/${entries[0].entryId}`);
    await phone.page.getByRole('slider').click();
    await capture('entry-full');

    await phone.page.getByRole('radio', { name: 'Polski, as spoken' }).click();
    await capture('entry-as-spoken');

    await phone.press('Edit transcript');
    await phone.page.getByRole('textbox').fill('Toe board missing on the east scaffold, bay 4.');
    await capture('entry-editing');
    await phone.press('Save');

    await phone.press('More actions');
    await capture('entry-menu');
    await phone.press('Transcribe again');
    await phone.waitForText('Replace your edits?');
    await capture('entry-retry-confirmation');

    await phone.press('Spoken language');
    await phone.waitForText('All languages');
    await capture('languages-all');
    await phone.page.getByRole('searchbox').fill('klingon');
    await capture('languages-no-match');
    await phone.press('Close');
    await phone.press('Keep my edits');

    await phone.press('More actions');
    await phone.press('Delete entry');
    await phone.waitForText('Delete this entry?');
    await capture('entry-delete');
    await phone.press('Cancel');

    await phone.press('Photo 1 of 2');
    await phone.waitForText('Marked up');
    await capture('photo-viewer-annotated');
    await phone.page.getByRole('radio', { name: 'Original' }).click();
  },

  'entry-processing': async (phone, capture) => {
    await phone.signIn();
    await phone.set('device', { network: 'airplane' });
    const states = {
      pending: { locationStatus: 'denied' },
      failed: { errorCode: 'engine_failed', locationStatus: 'unavailable' },
      silent: { text: '' },
      'photos-only': { clips: [], photos: ['rebar', 'slabPour', 'crane'] },
      'long-text': {
        title:
          'Pre-pour inspection of the level 2 slab between grid lines A1 and D6, with the engineer',
        text: 'Top mat fixed at 150 centres, and cover checked in six places. '.repeat(20),
      },
    };
    const [{ entries }] = await phone.setUp({
      projects: [{ name: 'Dock Street Block B', entries: Object.values(states) }],
    });
    for (const [index, state] of Object.keys(states).entries()) {
      await phone.open(`/entries/${entries[index].entryId}`);
      await phone.waitForText('Safe on this phone');
      await capture(`entry-${state}`);
      await phone.press(/^Back$/);
    }

    await phone.holdRequests('/transcribe');
    await phone.set('device', { network: 'wifi' });
    await phone.open(`/entries/${entries[0].entryId}`);
    await phone.waitForText('Transcribing');
  },
};
