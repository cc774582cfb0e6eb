import type { Phone } from '../../support/phone';
import type { Scenes } from '../scene';

const OVERDUE_DEFECT = {
  daysAgo: 6,
  text: 'Toe board missing on the east scaffold, bay 4.',
  photos: ['scaffold'],
  details: {
    category: 'defect',
    defectCompany: 'Apex Scaffolding',
    siteLocation: 'Level 2, grid B2',
  },
  dueInDays: -2,
};

function selectChip({ page }: Phone, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).last().click();
}

function scrollToText({ page }: Phone, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).last().scrollIntoViewIfNeeded();
}

async function saveText(phone: Phone, rowName: string, text: string) {
  await phone.press(rowName);
  await phone.page.getByRole('textbox').fill(text);
  await phone.press('Save');
  await phone.page.getByRole('textbox').waitFor({ state: 'detached' });
}

export const scenes: Scenes = {
  'defect-overdue': async (phone, capture) => {
    const [{ projectId }] = await phone.signIn({ projects: [{ name: 'Mill Lane Homes' }] });
    await phone.open(`/projects/${projectId}/defects`);
    await phone.waitForText('No defects yet');
    await capture('defects-empty');

    const [{ entries }] = await phone.setUp({
      projects: [{ name: 'Dock Street Block B', entries: [OVERDUE_DEFECT, {}] }],
      isSynced: true,
    });
    await phone.set('device', { network: 'airplane' });
    await phone.open(`/entries/${entries[1].entryId}`);
    await selectChip(phone, 'Defect');
    await scrollToText(phone, 'Add due date');
    await capture('defect-pending');
    await phone.press('Add responsible company');
    await phone.waitForText('Used on this project');
    await capture('defect-company');
    await phone.press(/^Apex Scaffolding$/);

    await phone.open(`/entries/${entries[0].entryId}`);
    await scrollToText(phone, /^Due date$/);
  },

  'defect-reopen': async (phone, capture) => {
    const descriptions = [
      OVERDUE_DEFECT,
      {
        title: 'Crack in wall B2',
        clips: [],
        photos: ['crack'],
        details: { category: 'defect', siteLocation: 'Basement plant room, north wall' },
        dueInDays: 3,
      },
      {
        text: 'Fire stopping is missing around the riser pipes on every floor of the north core.',
        details: { category: 'defect' },
      },
    ];
    const [{ projectId, entries }] = await phone.signIn({
      projects: [{ name: 'Dock Street Block B', entries: descriptions }],
      isSynced: true,
    });
    await phone.open(`/projects/${projectId}/defects`);
    await phone.waitForText('Crack in wall B2');
    await capture('defects-open');
    await selectChip(phone, /^Closed/);
    await capture('defects-none-closed');

    await phone.open(`/entries/${entries[1].entryId}`);
    await phone.press('Close defect');
    await capture('defect-close');
    await phone.press('Take an “after” photo');
    await phone.press('Shutter');
    await phone.press('Done');
    await phone.waitForText('Saving closes Defect');
    await capture('defect-capture');
    await phone.press('Save');
    await phone.press('After the repair');
    await phone.waitForText('Repair of');
    await capture('defect-repair-entry');
    await phone.press(/^Back$/);
    await scrollToText(phone, 'Reopen defect');
    await capture('defect-closed');
    await phone.press(/^Back$/);
    await capture('defects-closed');
    await phone.press(/Crack in wall B2/);
    await phone.press('Reopen defect');
  },

  'history-clock-ahead': async (phone, capture) => {
    const descriptions = [
      {
        title: 'Slab pour, level 2',
        time: '07:50',
        spokenLang: 'pl',
        originalText: 'Pompa do betonu przyjechała za późno.',
        text: 'Concrete pump arrived late.',
        editedText: 'Concrete pump arrived late. Slab pour moved to ten o’clock.',
        photos: ['slabPour', 'rebar'],
      },
      { daysAgo: -2, text: 'Crane is down for its weekly check.' },
    ];
    const [{ entries }] = await phone.signIn({
      projects: [{ name: 'Dock Street Block B', entries: descriptions }],
      isSynced: true,
    });
    await phone.open(`/entries/${entries[0].entryId}`);
    await phone.press('Photo 1 of 2');
    await saveText(
      phone,
      'Add a caption',
      'Pump set up at gate 2, two hours after the booked time',
    );
    await capture('photo-viewer-caption');
    await phone.press('Close');

    await selectChip(phone, 'Delay');
    await phone.press(/^Delay, Add how long/);
    await phone.page.getByLabel('Hours', { exact: true }).fill('two');
    await phone.press('Save');
    await capture('delay-invalid');
    await selectChip(phone, '2 h');
    await phone.page.getByLabel('Cause', { exact: true }).fill('Pump held up on the ring road');
    await capture('delay-editing');
    await phone.press('Save');
    await phone.waitForText('Delay · 2 h');
    await capture('delay-entry');

    await phone.press(/^History/);
    await phone.waitForText('Received by the server');
    await capture('history-full');
    await scrollToText(phone, /fingerprint/);
    await capture('history-files');

    await phone.set('device', { network: 'airplane' });
    const [offlineProject] = await phone.setUp({
      projects: [{ name: 'Mill Lane', entries: [{}] }],
    });
    await phone.open(`/entries/${offlineProject.entries[0].entryId}/history`);
    await phone.waitForText('Not received by the server yet');
    await capture('history-offline');

    await phone.open(`/entries/${entries[1].entryId}/history`);
    await phone.waitForText('clock was ahead');
  },
};
