import { annotate } from './annotate';
import { capture } from './capture';
import { common } from './common';
import { device } from './device';
import { diary } from './diary';
import { entry } from './entry';
import { paywall } from './paywall';
import { projects } from './projects';
import { report } from './report';
import { settings } from './settings';
import { signIn } from './signIn';
import { sync } from './sync';

export const en = {
  annotate,
  capture,
  common,
  device,
  diary,
  entry,
  paywall,
  projects,
  report,
  settings,
  signIn,
  sync,
};
