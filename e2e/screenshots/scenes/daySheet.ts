import { randomUUID } from 'node:crypto';

import { MAX_SIGNED_ITEM_COUNT } from '../../../packages/protocol/src';
import type { Phone } from '../../support/phone';
import { interceptPulls } from '../../support/pulls';
import type { Scenes } from '../scene';

const CREW = { company: 'Harlow Concrete', trade: 'Concrete', peopleCount: 9, hours: 8 };
const LONG_COMPANY = 'Northern Counties Mechanical & Electrical Installations (Leeds) Limited';

/** Returns the date `daysAgo` days before the phone's today. */
function getDate(phone: Phone, daysAgo: number) {
  return phone.page.evaluate(
    (daysAgo) => new Date(Date.now() - daysAgo * 86_400_000).toLocaleDateString('sv'),
    daysAgo,
  );
}

async function openDay(phone: Phone, projectId: string, daysAgo: number) {
  await phone.open(`/projects/${projectId}/days/${await getDate(phone, daysAgo)}`);
}

async function fillFields(phone: Phone, fields: Record<string, string>) {
  for (const [name, text] of Object.entries(fields)) {
    await phone.page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

async function saveFields(phone: Phone, fields: Record<string, string>) {
  await fillFields(phone, fields);
  await phone.press('Save');
  await phone.page.getByRole('button', { name: 'Save' }).waitFor({ state: 'detached' });
}

async function addCrew(phone: Phone, ...[company, trade, people, hours]: string[]) {
  await phone.press('Add a crew');
  await saveFields(phone, { Company: company, Trade: trade, People: people, 'Hours each': hours });
}

async function drawSignature({ page }: Phone) {
  const pad = await page.getByRole('img', { name: /Signature pad/ }).boundingBox();
  for (let step = 0; step <= 36; step++) {
    const angle = step * 0.8;
    const x = 0.18 + step * 0.018 - Math.sin(angle + 1.2) * 0.05;
    const y = 0.52 + Math.sin(angle) * (step < 9 ? 0.3 : 0.11) - step * 0.002;
    await page.mouse.move(pad.x + x * pad.width, pad.y + y * pad.height);
    if (step === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

const scrollTo = (phone: Phone, text: string) =>
  phone.page.getByText(text).last().scrollIntoViewIfNeeded();

export const scenes: Scenes = {
  'day-sheet-long-text': async (phone, capture) => {
    const [{ projectId }] = await phone.signIn({ projects: [{ name: 'Dock Street Block B' }] });
    await openDay(phone, projectId, 2);
    await addCrew(phone, 'Harlow Concrete', 'Concrete', '9', '8');
    await addCrew(phone, 'Apex Scaffolding', 'Scaffolders', '4', '6');
    await phone.press('Add equipment');
    await fillFields(phone, { Name: 'Tower crane', 'Hours working': '6', 'Hours idle': '25' });
    await phone.press('Save');
    await phone.waitForText('Enter hours from');
    await capture('day-sheet-equipment-invalid');
    await saveFields(phone, { 'Hours idle': '2' });

    await phone.press('Next day');
    await phone.waitForText(/Copy from/);
    await phone.page.getByRole('switch', { name: /No work/ }).click();
    await phone.press('Add a reason');
    await saveFields(phone, { Reason: 'Ground frozen, site closed' });
    await phone.page.getByRole('radio', { name: 'Snow' }).click();
    await phone.press(/Temperature/);
    await fillFields(phone, { 'Degrees Celsius': '4' });
    await phone.page.getByRole('switch', { name: 'Below zero' }).click();
    await capture('day-sheet-temperature');
    await saveFields(phone, {});
    await capture('day-sheet-no-work');

    await phone.press('Next day');
    await phone.waitForText('No work today');
    await capture('day-sheet-empty');
    await phone.press('Add a crew');
    await phone.waitForText('Scaffolders');
    await capture('day-sheet-add-crew');
    await phone.press('Close');
    await phone.page.getByRole('radio', { name: 'Rain' }).click();
    await phone.press(/Copy from/);
    await phone.waitForText('Tower crane');
    await capture('day-sheet-full');

    await phone.press(/^Apex Scaffolding/);
    await capture('day-sheet-edit-crew');
    await phone.press('Remove crew');
    await capture('day-sheet-remove-crew');
    await phone.press(/^Remove$/);
    await addCrew(phone, LONG_COMPANY, 'Second-fix electricians and testers', '120', '7:30');
    await phone.press('Add a note');
    await saveFields(phone, {
      'Note for the day': 'Road closed until ten, so deliveries came through the north gate.',
    });
    await scrollTo(phone, 'Road closed');
  },

  'day-sheet-idle-crews': async (phone, capture) => {
    await phone.signIn();
    await interceptPulls(phone, ({ rows: { daySheets } }) => {
      for (const sheet of daySheets) sheet.note &&= 'HSE inspector on site.';
    });
    const crews = [CREW, CREW, { ...CREW, company: 'Apex Scaffolding', hours: null }];
    const days = [
      { daysAgo: 0, sheet: { note: 'Crane off hire at noon.' } },
      { daysAgo: 1, sheet: { isNoWorkDay: true }, crews },
    ];
    const [{ projectId }] = await phone.setUp({ projects: [{ name: 'Canal Wharf', days }] });
    await openDay(phone, projectId, 0);
    await phone.waitForText('Add it back');
    await capture('day-sheet-note-replaced');

    await phone.press('Previous day');
    await scrollTo(phone, 'Remove them all');
    await capture('day-sheet-no-work-with-crews');
    await scrollTo(phone, 'Hours on site without work');
  },

  'sign-off-too-large': async (phone) => {
    await phone.signIn();
    await interceptPulls(phone, ({ rows: { crews } }) => {
      const [crew] = crews;
      while (crew && crews.length <= MAX_SIGNED_ITEM_COUNT)
        crews.push({ ...crew, id: randomUUID() });
    });
    const [{ projectId }] = await phone.setUp({
      projects: [{ name: 'Canal Wharf', days: [{ daysAgo: 0, crews: [CREW] }] }],
    });
    await phone.open(`/projects/${projectId}/days/${await getDate(phone, 0)}/sign`);
    await phone.waitForText('This day holds too much to sign');
  },

  'sign-off-again': async (phone, capture) => {
    const entries = [
      { time: '07:50', title: 'Concrete pump', text: 'The pump arrived late.' },
      { time: '08:10' },
    ];
    await phone.signIn();
    await phone.set('device', { network: 'airplane' });
    const [{ projectId }] = await phone.setUp({
      projects: [{ name: 'Dock Street Block B', entries }],
    });
    await openDay(phone, projectId, 0);
    await phone.page.getByRole('radio', { name: 'Rain' }).click();
    await addCrew(phone, 'Harlow Concrete', 'Concrete', '9', '8');
    await phone.press('Sign off the day');
    await phone.waitForText('What you’re signing');
    await capture('sign-off-empty');
    await phone.press(/^Sign$/);
    await phone.waitForText('Enter your name');
    await capture('sign-off-invalid');
    await fillFields(phone, { 'Your name': 'A. Inspector' });
    await drawSignature(phone);
    await capture('sign-off-drawn');
    await phone.press(/^Sign$/);
    await phone.waitForText('What was signed');
    await capture('sign-off-signed');

    await phone.press('Done');
    await phone.waitForText('Signed by');
    await capture('day-sheet-signed');
    await phone.page.getByRole('radio', { name: 'Wind' }).click();
    await phone.press(/One person more/);
    await scrollTo(phone, '2 changes');
    await capture('day-sheet-changed');
    await phone.open(`/projects/${projectId}`);
    await phone.page.getByRole('button', { name: /Changed.*Day sheet for/ }).waitFor();
    await capture('day-sheet-diary-summary');
    await phone.press(/Day sheet for/);
    await phone.press('Review and sign again');
    await phone.set('device', { network: 'cellular' });
    await phone.waitForText('Transcript arrived');
    await scrollTo(phone, 'Transcript arrived');
    await capture('sign-off-changed');

    await phone.press(/^Sign again$/);
    await phone.page.getByRole('switch', { name: /typed name/ }).click();
    await capture('sign-off-typed');
    await phone.press(/^Sign$/);
    await phone.page.getByRole('button', { name: /^A. Inspector/ }).click();
    await capture('sign-off-earlier');
    await phone.press('Close');
  },
};
