import { annotate } from './annotate';
import { capture } from './capture';
import { common } from './common';
import { company } from './company';
import { daySheet } from './daySheet';
import { defects } from './defects';
import { details } from './details';
import { device } from './device';
import { diary } from './diary';
import { entry } from './entry';
import { history } from './history';
import { languageNames } from './languageNames';
import { paywall } from './paywall';
import { projectExport } from './projectExport';
import { projects } from './projects';
import { report } from './report';
import { search } from './search';
import { settings } from './settings';
import { signIn } from './signIn';
import { signOff } from './signOff';
import { sync } from './sync';

export const en = {
  annotate,
  capture,
  common,
  company,
  daySheet,
  defects,
  details,
  device,
  diary,
  entry,
  history,
  languageNames,
  paywall,
  projectExport,
  projects,
  report,
  search,
  settings,
  signIn,
  signOff,
  sync,
};
