export const history = {
  title: 'History',
  summary: 'Times, edits and original files',
  timeWithOffset: '{{dateTime}} ({{utcOffset}})',
  recorded: 'Recorded on the phone',
  received: 'Received by the server',
  notReceived: 'Not received by the server yet',
  notReceivedDetail: 'The server stamps its own time when this phone next syncs.',
  receivedNote:
    'This time comes from the server’s clock. It is later for an entry made without a signal.',
  clock: {
    title: 'The phone’s clock was ahead',
    minutes_one:
      'The recorded time is about {{count, number}} minute after the server received the entry. Both times are kept.',
    minutes_other:
      'The recorded time is about {{count, number}} minutes after the server received the entry. Both times are kept.',
    hours_one:
      'The recorded time is about {{count, number}} hour after the server received the entry. Both times are kept.',
    hours_other:
      'The recorded time is about {{count, number}} hours after the server received the entry. Both times are kept.',
    days_one:
      'The recorded time is about {{count, number}} day after the server received the entry. Both times are kept.',
    days_other:
      'The recorded time is about {{count, number}} days after the server received the entry. Both times are kept.',
  },
  transcript: {
    machine: 'Machine transcript',
    edit: 'Edit {{number, number}}',
    emptyEdit: 'All text was removed',
    states: {
      current: 'Current text',
      earlier: 'Replaced by a later edit',
      superseded: 'Replaced by a new transcript',
    },
  },
  photos: {
    added: 'Photo {{number, number}} added',
    removed: 'Photo removed',
    removedNote: 'This is the latest removal. Removed photos aren’t kept.',
  },
  files: {
    title: 'Original files',
    footer:
      'A SHA-256 checksum is a file’s fingerprint: any change to the file gives a different one. Press and hold a checksum to copy it.',
    clip: 'Recording {{number, number}}',
    photo: 'Photo {{number, number}}',
    verified: 'Checked by the server {{dateTime}}',
    notUploaded: 'Not on the server yet',
    markedUp: 'Marked up, original kept',
    checksum: 'SHA-256',
  },
} as const;
