export const capture = {
  spokenLanguage: 'Spoken language: {{language}}',
  transcriptLanguage: 'Transcript language: {{language}}',
  status: {
    ready: 'Ready to record',
    photosOnly: 'Photos only for now',
    recording: 'Recording',
    ending_one: 'Stops in {{count}} second',
    ending_other: 'Stops in {{count}} seconds',
    recorded_one: '{{count}} clip recorded',
    recorded_other: '{{count}} clips recorded',
  },
  location: {
    searching: 'Finding your location…',
    found: 'Location found',
    foundWithin: 'Location found, within {{accuracyM, number}} m',
    unavailable: 'No location found',
    denied: 'Location is off. Open Settings',
  },
  controls: {
    record: 'Record',
    addClip: 'Add clip',
    continue: 'Continue',
    stop: 'Stop',
    photo: 'Photo',
  },
  clips: {
    play: 'Play clip {{number}}, {{duration}}',
    pause: 'Pause clip {{number}}',
    failed: 'Can’t play',
    remove: 'Remove clip {{number}}',
    removeTitle: 'Remove this clip?',
    removeMessage: 'Its {{duration}} of audio can’t be brought back.',
    removeConfirm: 'Remove clip',
  },
  photos: {
    count: '{{photoCount}} of {{max}} photos',
    title: 'Photo {{number}}',
    importedTitle: 'Photo {{number}}, from the library',
    library: 'Library',
    chooseFromLibrary: 'Choose from library',
    hint: 'Add up to {{max}} photos, even while you talk.',
    annotate: 'Mark up',
    remove: 'Remove photo',
    removeTitle: 'Remove this photo?',
    removeMessage: 'It will be deleted from SiteLog, with any mark-up.',
  },
  openSettings: 'Open Settings',
  cameraDenied: {
    title: 'Allow the camera',
    message:
      'SiteLog needs the camera to add site photos to your entries. Turn it on in Settings, or choose a photo that you already have.',
    cancel: 'Not now',
  },
  recovered: {
    title: 'Your unsaved log is back',
    message: 'You started it on {{time}}. Save it, or add to it first.',
  },
  stale: {
    message:
      'You started it on {{time}}, so it belongs to that day. Today’s log starts once you save or discard it.',
    save: 'Save and start a new log',
    savedToast: 'Saved to {{date}}',
  },
  notices: {
    microphoneDenied: {
      title: 'The microphone is off',
      message: 'Allow it in Settings to record. You can still add photos.',
    },
    microphone_unavailable: {
      title: 'The microphone is busy',
      message: 'End any call or other recording, then try again.',
    },
    interruption: {
      title: 'Recording was interrupted',
      message: 'What you said is kept. Tap Continue to carry on.',
    },
    durationLimit: {
      title: 'Stopped at the 10-minute limit',
      message: 'The clip is kept. Tap Continue to record another.',
    },
    storageFull: {
      title: 'Recording stopped: storage is full',
      message: 'What you said is kept. Save it, then free up some space.',
    },
    storageLow: {
      title: 'Storage is running low',
      message: 'Free up some space soon, or a recording may stop early.',
    },
    storage_full: {
      title: 'Storage is full',
      message: 'Free up some space on this phone, then try again.',
    },
    clip_limit_reached: {
      title: 'No room for another clip',
      message: 'An entry holds {{maxClipCount}} clips. Save this one and start another.',
    },
    photo_limit_reached: {
      title: 'No room for another photo',
      message: 'An entry holds {{maxPhotoCount}} photos. Remove one, or save and start another.',
    },
    photo_too_large: {
      title: 'That photo is too large',
      message: 'Choose one under {{maxPhotoSize}}.',
    },
    photo_unreadable: {
      title: 'That photo can’t be opened',
      message: 'The file may be damaged. Use a different photo.',
    },
    photoFailed: {
      title: 'The photo wasn’t added',
      message: 'Try again. The rest of this entry is safe.',
    },
    recordingFailed: {
      title: 'The recording didn’t work',
      message: 'Try again. The rest of this entry is safe.',
    },
    saveFailed: {
      title: 'The entry wasn’t saved',
      message: 'Nothing is lost. Tap Save to try again.',
    },
  },
  leave: {
    title: 'Leave without saving?',
    message: 'If you discard this entry, its audio and photos are deleted.',
    save: 'Save entry',
    discard: 'Discard entry',
    cancel: 'Keep going',
  },
  savedToast: 'Entry saved',
} as const;
