export const defects = {
  numbered: 'Defect {{number}}',
  withStatus: {
    open: '{{name}} · Open',
    overdue: '{{name}} · Overdue',
    closed: '{{name}} · Closed',
  },
  numberPending: 'Gets its number when this phone syncs',
  company: {
    title: 'Responsible company',
    add: 'Add responsible company',
    label: 'Company name',
    placeholder: 'Who has to put it right?',
  },
  dueDate: {
    title: 'Due date',
    add: 'Add due date',
    clear: 'Remove due date',
    open: 'Due {{date}}',
    overdue: 'Overdue · due {{date}}',
  },
  close: {
    action: 'Close defect',
    withPhoto: 'Take an “after” photo',
    withPhotoDetail: 'Saving that entry closes the defect',
    withoutPhoto: 'Close without a photo',
    withoutPhotoDetail: 'Records the time now',
    toast: 'Defect closed',
  },
  reopen: {
    action: 'Reopen defect',
    title: 'Reopen this defect?',
    message: 'Its closing time will be removed. An “after” entry stays in your diary.',
  },
  repair: {
    entry: 'After the repair',
    ofNumbered: 'Repair of defect {{number}}',
    ofUnnumbered: 'Repair of a defect',
    openDefect: 'Open the defect',
    closes: 'Saving closes {{name}}',
    shows: 'Shows the repair of {{name}}',
    unlink: 'Remove this link',
    draftTitle: 'Finish this unsaved log first',
    draftMessage: 'It isn’t linked to the defect. Save or discard it, then take the “after” photo.',
  },
  list: {
    title: 'Defects',
    open: 'Open · {{total, number}}',
    closed: 'Closed · {{total, number}}',
    closedOn: 'Closed {{date}}',
    empty: {
      none: {
        title: 'No defects yet',
        message:
          'Tap Defect while you record, or on any entry. It gets a number and stays here until it is closed.',
      },
      open: {
        title: 'Nothing left open',
        message: 'Every defect on this project has been closed.',
      },
      closed: {
        title: 'None closed yet',
        message: 'Open a defect and tap Close defect once it has been put right.',
      },
    },
  },
} as const;
