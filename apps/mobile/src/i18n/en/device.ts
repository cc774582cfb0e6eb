export const device = {
  recordingNotification: {
    title: 'Recording a site note',
    text: 'Tap to return to your entry.',
    stop: 'Stop',
  },
  useDate: 'Use this date',
} as const;
