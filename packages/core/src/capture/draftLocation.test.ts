import { expect, it, vi } from 'vitest';

import { openTestCapture, pollValue } from '../../test/testCapture';
import { deleteEntry, getEntry } from '../entries/entries';

async function recordWithLocationMode(mode) {
  const phone = await openTestCapture();
  phone.locationProvider.setMode(mode);
  await phone.recordClip(2);
  return phone;
}

function isLocating({ capture }) {
  return capture.state.getState().locationSearches.some(({ status }) => status === 'running');
}

function waitForSearchEnd(phone) {
  return pollValue(() => isLocating(phone)).toBe(false);
}

it('stores the fix with the entry', async () => {
  const phone = await recordWithLocationMode('immediate');
  await waitForSearchEnd(phone);

  expect(await phone.saveEntry()).toMatchObject({
    locationStatus: 'ok',
    lat: 53.79312,
    accuracyM: 4,
  });
});

it('asks once for an entry of several clips and photos', async () => {
  const phone = await recordWithLocationMode('immediate');

  await phone.recordClip(2);
  await phone.capture.addPhotos(phone.projectId, [await phone.createPickedPhoto()]);

  expect(phone.locationProvider.getAccessRequestCount()).toBe(1);
});

it('asks only after the microphone has been opened, so that two dialogs never collide', async () => {
  const { capture, recorder, locationProvider, projectId } = await openTestCapture();
  const requestAccess = vi.spyOn(locationProvider, 'requestAccess');
  requestAccess.mockImplementation(async () => recorder.isRecording());

  await capture.startRecording(projectId);

  expect(requestAccess).toHaveResolvedWith(true);
});

it.each([
  ['denied', 'denied'],
  ['servicesOff', 'unavailable'],
])('saves in mode %s with the status %s', async (mode, locationStatus) => {
  const phone = await recordWithLocationMode(mode);
  await waitForSearchEnd(phone);

  expect(await phone.saveEntry()).toMatchObject({ locationStatus, lat: null });
});

it('saves without waiting for a provider that never answers', async () => {
  const phone = await recordWithLocationMode('pending');

  const entry = await phone.saveEntry();

  expect(entry.locationStatus).toBe('unavailable');
  expect(isLocating(phone)).toBe(true);
});

it('refuses a ten-minute-old fix and ends the search at 15 s', async () => {
  const phone = await recordWithLocationMode('pending');

  phone.locationProvider.deliverFix({ timeMs: phone.clock.getTimeMs() - 600_000 });
  await phone.getDraft();
  phone.clock.advanceTime(15_000);
  await waitForSearchEnd(phone);

  expect((await phone.saveEntry()).locationStatus).toBe('unavailable');
});

it('accepts a fresh fix after a stale one', async () => {
  const phone = await recordWithLocationMode('pending');
  phone.locationProvider.deliverFix({ timeMs: 0 });
  await phone.getDraft();

  phone.clock.advanceTime(2000);
  phone.locationProvider.deliverFix({ lat: 51 });
  await waitForSearchEnd(phone);

  expect((await phone.saveEntry()).lat).toBe(51);
});

it('stores a fix at latitude 0 that arrives after Save', async () => {
  const phone = await recordWithLocationMode('pending');
  const { id } = await phone.saveEntry();

  phone.clock.advanceTime(14_000);
  phone.locationProvider.deliverFix({ lat: 0, lng: 0 });
  await waitForSearchEnd(phone);

  expect(await getEntry(phone.store, id)).toMatchObject({ locationStatus: 'ok', lat: 0, lng: 0 });
});

it('refuses a fix after 15 s even when the timer was suspended', async () => {
  const phone = await recordWithLocationMode('pending');

  phone.clock.setTime(new Date(phone.clock.getTimeMs() + 60_000).toISOString());
  phone.locationProvider.deliverFix();
  await waitForSearchEnd(phone);

  expect((await phone.saveEntry()).locationStatus).toBe('unavailable');
});

it('ignores a fix for an entry that was deleted meanwhile', async () => {
  const phone = await recordWithLocationMode('pending');
  await deleteEntry(phone.store, (await phone.saveEntry()).id);

  phone.locationProvider.deliverFix();
  await waitForSearchEnd(phone);

  expect(phone.reportedErrors).toEqual([]);
});

it('does not locate a draft from an earlier launch', async () => {
  const phone = await recordWithLocationMode('servicesOff');
  const { capture } = await phone.launch();

  await capture.addPhotos(phone.projectId, [await phone.createPickedPhoto()]);

  expect(phone.locationProvider.getAccessRequestCount()).toBe(1);
});
