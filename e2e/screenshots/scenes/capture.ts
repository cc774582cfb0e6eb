import type { Phone } from '../../support/phone';
import { chooseFiles, createPictures, waitForCopies } from '../../support/pictures';
import type { Scenes } from '../scene';

const TWO_DAYS_MS = 48 * 3_600_000;

/** Keeps the recorder's worklet within reach, so that a scene need not wait ten real minutes. */
const EXPOSE_WORKLET = `window.AudioWorkletNode = class extends AudioWorkletNode {
  constructor(...parameters) {
    super(...parameters);
    window.recorderNode = this;
  }
}; true`;

/** Replaces the fake microphone's beeps with `durationSec` of levels that swell like speech. */
async function feedAudio({ page }: Phone, durationSec: number) {
  await page.getByRole('button', { name: 'Stop' }).waitFor();
  await page.evaluate(`recorderNode.context.suspend().then(() => {
    for (let index = 0; index < ${durationSec * 10}; index += 1) {
      const gain = 0.003 + 0.3 * Math.abs(Math.sin(index * 0.9) * Math.cos(index * 0.23)) ** 3;
      recorderNode.port.onmessage?.({ data: new Float32Array(1600).fill(gain) });
    }
  })`);
}

async function openCapture(phone: Phone, name = 'Dock Street Block B') {
  const [{ projectId }] = await phone.signIn({ projects: [{ name }] });
  await phone.page.evaluate(EXPOSE_WORKLET);
  await phone.open(`/projects/${projectId}/capture`);
  await phone.page.getByRole('button', { name: 'Save' }).waitFor();
  return projectId;
}

export const scenes: Scenes = {
  'capture-recovered': async (phone, capture) => {
    const projectId = await openCapture(phone);
    await capture('capture-ready');
    await phone.press(/^Spoken language/);
    await capture('capture-languages');
    await phone.page.getByRole('radio', { name: /Polski/ }).click();
    await phone.press('Record');
    await feedAudio(phone, 24);
    await chooseFiles(phone, 'Choose from library', await createPictures(2));
    await phone.waitForText('2 of 20 photos');
    await waitForCopies(phone);
    await capture('capture-recording');
    await phone.press('Close');
    await capture('capture-leave');
    await phone.press('Keep going');
    await phone.interruptRecording();
    await phone.waitForText('Recording was interrupted');
    await capture('capture-interrupted');
    await phone.press('Continue');
    await feedAudio(phone, 575);
    await capture('capture-last-seconds');
    await feedAudio(phone, 26);
    await phone.waitForText('10-minute limit');
    await capture('capture-duration-limit');
    await phone.press('Remove clip 2');
    await capture('capture-remove-clip');
    await phone.press(/^Remove clip$/);
    await phone.press(/^Photo 1/);
    await capture('capture-photo-menu');
    await phone.restart();
    await phone.open(`/projects/${projectId}/capture`);
    await phone.waitForText('Your unsaved log is back');
  },

  'capture-earlier-day': async (phone) => {
    await phone.set('device', { microphone: 'granted', gps: 'searching' });
    const projectId = await openCapture(phone);
    await feedAudio(phone, 24);
    await chooseFiles(phone, 'Choose from library', await createPictures(2));
    await phone.waitForText('2 of 20 photos');
    await waitForCopies(phone);
    await phone.page.clock.setSystemTime(Date.now() + TWO_DAYS_MS);
    await phone.restart();
    await phone.open(`/projects/${projectId}/capture`);
    await phone.waitForText('so it belongs to that day');
  },

  'entry-locating': async (phone) => {
    await phone.set('device', { microphone: 'granted', gps: 'searching' });
    const projectId = await openCapture(phone);
    await feedAudio(phone, 3);
    await phone.press('Save');
    await phone.page.getByRole('heading', { name: 'Projects' }).waitFor();
    await phone.open(`/projects/${projectId}`);
    await phone.press(/^\d+:\d+/);
    await phone.page.getByText('It will be added to this entry').scrollIntoViewIfNeeded();
  },

  'capture-photo-limit': async (phone, capture) => {
    await phone.set('device', { microphone: 'denied', camera: 'denied', location: 'denied' });
    await openCapture(phone, 'Northgate Estates Riverside Regeneration, Phase 2 Enabling Works');
    await capture('capture-microphone-denied');
    await phone.press(/^Photo$/);
    await capture('capture-camera-denied');
    await phone.press('Not now');
    await chooseFiles(phone, 'Choose from library', [Buffer.from('not a photo')]);
    await phone.waitForText('That photo can’t be opened');
    await capture('capture-photo-unreadable');
    await chooseFiles(phone, 'Choose from library', await createPictures(20));
    await phone.waitForText('Location is off');
    await waitForCopies(phone);
    await phone.press(/^Photo$/);
    await phone.waitForText('No room for another photo');
  },

  'capture-save-failed': async (phone, capture) => {
    await phone.set('device', { microphone: 'granted', gps: 'searching', availableBytes: 90e6 });
    await openCapture(phone);
    await feedAudio(phone, 3);
    await capture('capture-storage-low');
    await phone.set('device', { availableBytes: 1e6 });
    await feedAudio(phone, 27);
    await phone.waitForText('Recording stopped');
    await capture('capture-storage-full');
    await phone.set('queryFaults', { failingPattern: 'insert into "entries"' });
    await phone.press('Save');
    await phone.waitForText('The entry wasn’t saved');
  },
};
