import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { getFileName, MAX_CLIPS_PER_ENTRY } from '@sitelog/protocol';
import { describe, expect, it, vi } from 'vitest';

import { createTestClip } from '../../test/factories';
import { openTestCapture, pollValue } from '../../test/testCapture';
import { listDraftSummaries, updateDraft } from './draft';

const BYTES_PER_SEC = 32_000;

async function readWav({ files }, clip) {
  const bytes = Buffer.from(await files.readBytes(getFileName(clip.file), 0, clip.file.sizeBytes));
  return {
    tags: [bytes.toString('latin1', 0, 4), bytes.toString('latin1', 8, 12)],
    declaredSec: bytes.readUInt32LE(40) / BYTES_PER_SEC,
    actualSec: (bytes.length - 44) / BYTES_PER_SEC,
  };
}

async function startRecording() {
  const phone = await openTestCapture();
  await phone.capture.startRecording(phone.projectId);
  return phone;
}

async function waitForJournal(phone, durationSec) {
  const { recordingId } = await phone.getDraft();
  await pollValue(() => phone.files.getSizeBytes(`${recordingId}.journal`)).toBe(
    44 + durationSec * BYTES_PER_SEC,
  );
}

function waitUntilStopped({ capture }) {
  return pollValue(() => capture.state.getState().recordingProjectId).toBeNull();
}

describe('recording', () => {
  it('publishes the elapsed time and the level', async () => {
    const { capture, recorder } = await startRecording();

    recorder.feedAudio(3);
    recorder.feedAudio(0.1, 0);

    const { elapsedSec, levels } = capture.state.getState();
    expect(elapsedSec).toBe(3);
    expect(Math.max(...levels)).toBeGreaterThan(50);
    expect(levels.at(-1)).toBe(0);
  });

  it('keeps the M4A and deletes the journal', async () => {
    const phone = await startRecording();
    const m4a = Buffer.alloc(64);
    m4a.write('ftyp', 4);
    m4a.write('moov....mvhd', 16);
    m4a.writeUInt32BE(1000, 40);
    m4a.writeUInt32BE(7000, 44);
    await writeFile(path.join(phone.directory, 'note.m4a'), m4a);

    await phone.recorder.feedFile(path.join(phone.directory, 'note.m4a'));
    await phone.capture.stopRecording();

    const [clip] = (await phone.getDraft()).clips;
    expect(clip).toMatchObject({ durationSec: 7, file: { extension: 'm4a', sizeBytes: 64 } });
    expect(await phone.listFileNames()).toEqual([getFileName(clip.file)]);
  });

  it('draws a waveform that is flat where the clip is silent', async () => {
    const phone = await startRecording();

    phone.recorder.feedAudio(8);
    phone.recorder.feedAudio(8, 0);
    await phone.capture.stopRecording();

    const [{ waveform }] = (await phone.getDraft()).clips;
    expect(Math.max(...waveform.slice(0, 32))).toBeGreaterThan(50);
    expect(Math.max(...waveform.slice(32))).toBe(0);
  });

  it('keeps no clip when no sample arrived', async () => {
    const phone = await startRecording();

    await phone.capture.stopRecording();

    expect(await listDraftSummaries(phone.store)).toEqual([]);
  });

  it('leaves an empty draft when the microphone cannot be opened', async () => {
    const { capture, recorder, projectId, store } = await openTestCapture();
    recorder.failNextStart();

    const start = capture.startRecording(projectId);

    await expect(start).rejects.toMatchObject({ code: 'microphone_unavailable' });
    expect(await listDraftSummaries(store)).toEqual([]);
  });

  it('refuses a clip past the limit', async () => {
    const phone = await openTestCapture();
    const clips = Array(MAX_CLIPS_PER_ENTRY).fill(await createTestClip(phone));
    await phone.store.write((transaction) =>
      updateDraft(transaction, phone.projectId, () => ({ clips })),
    );

    const start = phone.capture.startRecording(phone.projectId);

    await expect(start).rejects.toMatchObject({ code: 'clip_limit_reached' });
  });

  it('deletes the file of a removed clip', async () => {
    const phone = await openTestCapture();
    await phone.recordClip(2);
    const [clip] = (await phone.getDraft()).clips;

    await phone.capture.removeClip(phone.projectId, clip.id);

    expect(await phone.listFileNames()).toEqual([]);
  });

  it('stops at 10:00 without a timer, as behind a locked screen', async () => {
    const phone = await startRecording();

    phone.recorder.feedAudio(603);
    await waitUntilStopped(phone);

    const [clip] = (await phone.getDraft()).clips;
    expect(clip.durationSec).toBe(600);
    expect((await readWav(phone, clip)).actualSec).toBe(600);
    expect(phone.capture.state.getState().automaticStopReason).toBe('durationLimit');
  });

  it('keeps the 40 s before a call and continues in a new clip', async () => {
    const phone = await startRecording();
    phone.recorder.feedAudio(40);

    phone.recorder.interrupt();
    await waitUntilStopped(phone);
    await phone.recordClip(5);

    expect((await phone.getDraft()).clips.map((clip) => clip.durationSec)).toEqual([40, 5]);
  });
});

describe('recovery', () => {
  it('offers 90 s of playable audio after the process is killed', async () => {
    const phone = await startRecording();
    phone.recorder.feedAudio(90);
    await waitForJournal(phone, 90);

    await phone.launch();

    const [clip] = (await phone.getDraft()).clips;
    expect(await listDraftSummaries(phone.store)).toMatchObject([{ clipCount: 1, photoCount: 0 }]);
    expect(await readWav(phone, clip)).toEqual({
      tags: ['RIFF', 'WAVE'],
      declaredSec: 90,
      actualSec: 90,
    });
  });

  it('replaces the partial WAV of a recovery that was killed too', async () => {
    const phone = await startRecording();
    phone.recorder.feedAudio(5);
    await waitForJournal(phone, 5);
    const { recordingId } = await phone.getDraft();
    await phone.files.appendBytes(`${recordingId}.wav`, new Uint8Array(100));

    await phone.launch();

    const [clip] = (await phone.getDraft()).clips;
    expect(await readWav(phone, clip)).toMatchObject({ declaredSec: 5, actualSec: 5 });
  });
});

describe('storage', () => {
  it('keeps the 30 s before the disk filled', async () => {
    const phone = await startRecording();
    phone.recorder.feedAudio(30);
    await waitForJournal(phone, 30);
    vi.spyOn(phone.files, 'appendBytes').mockRejectedValue(new Error('ENOSPC'));

    phone.recorder.feedAudio(1);
    await waitUntilStopped(phone);

    const [clip] = (await phone.getDraft()).clips;
    expect(await readWav(phone, clip)).toMatchObject({ tags: ['RIFF', 'WAVE'], actualSec: 30 });
    expect(phone.capture.state.getState().automaticStopReason).toBe('storageFull');
  });

  it('stops while the database still has space to commit', async () => {
    const phone = await startRecording();
    vi.spyOn(phone.files, 'getAvailableBytes').mockResolvedValue(9_000_000);

    phone.recorder.feedAudio(5);
    await waitUntilStopped(phone);

    expect((await phone.getDraft()).clips).toMatchObject([{ durationSec: 5 }]);
  });

  it('refuses to start on a full disk', async () => {
    const { capture, files, projectId } = await openTestCapture();
    vi.spyOn(files, 'getAvailableBytes').mockResolvedValue(0);

    await expect(capture.startRecording(projectId)).rejects.toMatchObject({ code: 'storage_full' });
  });
});
