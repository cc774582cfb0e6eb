import { AUDIO_LINK_LIFETIME_DAYS } from '@sitelog/protocol';

export const en = {
  locale: 'en-GB',
  untitledEntry: 'Voice note',
  formatRecordedAt: (date: string, time: string) => `${date} at ${time} site time`,
  formatSource: (reportTitle: string) => `From the report “${reportTitle}”.`,
  formatExpiry: (date: string) => `This link works until ${date}.`,
  onlyClip: 'Recording',
  formatClipName: (number: number, count: number) => `Recording ${number} of ${count}`,
  play: 'Play',
  pause: 'Pause',
  seek: 'Position',
  clipNotSynced: 'This part is still on the phone that recorded it. Try again later.',
  clipFailed: 'This recording could not be played. Check your connection and reload the page.',
  reload: 'Try again',
  problems: {
    invalid: {
      heading: 'This link is not right',
      explanation: 'Part of it may be missing. Open it again from the report.',
    },
    notSynced: {
      heading: 'This recording is not here yet',
      explanation:
        'It arrives once the phone that recorded it is online. Try again later, or ask the sender to open SiteLog.',
    },
    expired: {
      heading: 'This link has expired',
      explanation: `Audio links work for ${AUDIO_LINK_LIFETIME_DAYS} days. Ask the sender for a new report.`,
    },
    turnedOff: {
      heading: 'This link has been turned off',
      explanation:
        'Recordings from this report are no longer shared. Ask the sender for a new one.',
    },
    deleted: {
      heading: 'This recording has been deleted',
      explanation: 'The sender removed it from the site diary after making the report.',
    },
  },
};

/** Every sentence of the page. They are plain text, which the page escapes. */
export type PageTexts = typeof en;
