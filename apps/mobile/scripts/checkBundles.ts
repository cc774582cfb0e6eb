import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { findDevSources } from './devSources';

const BUNDLES_DIRECTORY = path.join(__dirname, '../dist/_expo/static/js');

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function checkBundle(platform: string): void {
  const directory = path.join(BUNDLES_DIRECTORY, platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.hbc.map'));
  if (!mapName) throw new Error(`${directory} has no source map of a Hermes bundle`);

  const json = readFileSync(path.join(directory, mapName), 'utf8');
  const { sources } = sourceMapSchema.parse(JSON.parse(json));
  const devSources = findDevSources(sources);
  if (devSources.length > 0) {
    throw new Error(`${platform} bundle contains dev or test code: ${devSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} sources, none from a dev or test directory`);
}

checkBundle('ios');
checkBundle('android');
