import { mkdtemp, readdir } from 'node:fs/promises';
import path from 'node:path';

import { MAX_CLIP_DURATION_SEC } from '@sitelog/protocol';
import { execa } from 'execa';

import { StartupError } from '../../apps/server/src/config/startupError';

function getFfmpegArguments(audioFile: string): string[] {
  return [
    ['-nostdin', '-loglevel', 'quiet'],
    ['-protocol_whitelist', 'file', '-i', `file:${audioFile}`],
    ['-map', '0:a:0', '-ac', '1', '-ar', '44100', '-codec:a', 'aac', '-b:a', '128k'],
    ['-f', 'segment', '-segment_time', `${MAX_CLIP_DURATION_SEC}`, '-reset_timestamps', '1'],
    ['%04d.m4a'],
  ].flat();
}

async function convertFile(audioFile: string, directory: string): Promise<string[]> {
  const clipDirectory = await mkdtemp(path.join(directory, 'clips-'));
  const result = await execa('ffmpeg', getFfmpegArguments(audioFile), {
    cwd: clipDirectory,
    reject: false,
  });
  if (result.code === 'ENOENT') {
    // ffmpeg is optional. Without it the server gives sample text, and never decodes the file.
    if (path.extname(audioFile).toLowerCase() === '.m4a') return [audioFile];
    throw new StartupError(`${audioFile} is not an M4A file. Install ffmpeg to use other formats.`);
  }
  if (result.failed) {
    throw new StartupError(
      `${audioFile} cannot be decoded as audio. Use a complete M4A, MP3, WAV, FLAC or Ogg file.`,
    );
  }
  return (await readdir(clipDirectory)).sort().map((name) => path.join(clipDirectory, name));
}

/** Returns M4A files like the phone's recorder makes, none longer than a clip may be. */
export async function convertToClips(audioFiles: string[], directory: string): Promise<string[]> {
  const clipFiles: string[] = [];
  for (const audioFile of audioFiles) clipFiles.push(...(await convertFile(audioFile, directory)));
  return clipFiles;
}
