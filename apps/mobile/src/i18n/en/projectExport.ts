export const projectExport = {
  title: 'Export project',
  start: 'Export',
  size: 'One ZIP file, about {{size}}',
  contents: {
    title: 'What you get',
    entries: 'Entries and defects',
    photos: 'Original photos',
    clips: 'Recordings',
    days: 'Day sheets and sign-offs',
    reports: 'PDF reports',
  },
  format: {
    title: 'Numbers in the spreadsheets',
    decimalPoint: 'With a point: 7.5',
    decimalPointRegions: 'UK, US, India, China',
    decimalComma: 'With a comma: 7,5',
    decimalCommaRegions: 'Most of Europe and South America',
    hint: 'Match the computer that will open them, so that Excel puts everything in the right column.',
  },
  emptyTitle: 'Nothing to export yet',
  emptyMessage: 'Once this project has entries or day sheets, you can take a full copy of it here.',
  incomplete: {
    title: 'Your diary is still downloading',
    message: 'Wait until it has finished, or the export may be missing entries.',
  },
  remote: {
    title_one: '{{count, number}} file isn’t on this phone',
    title_other: '{{count, number}} files aren’t on this phone',
    online: 'SiteLog will download {{size}} first.',
    offline: 'Connect to the internet for a complete export.',
  },
  missing: {
    title_one: '{{count, number}} file isn’t available',
    title_other: '{{count, number}} files aren’t available',
    message:
      'You may be offline, or another phone may still be uploading. Try again later, or export now with a list of what’s missing.',
    confirm: 'Export anyway',
  },
  noSpaceToShare: {
    title: 'Not enough space to share it',
    message:
      'To share the export, this phone needs {{size}} free. Make some room, or export now and save it to a memory card or USB drive.',
  },
  progress: {
    title: 'Exporting your project',
    message: 'Keep SiteLog open until it’s done.',
    starting: 'Getting started…',
    collecting: 'Collecting files: {{completedCount, number}} of {{totalCount, number}}',
    writing: 'Packing: {{completedSize}} of {{totalSize}}',
  },
  errors: {
    title: 'The export wasn’t made',
    storageFull: 'It needs {{size}} free on this phone. Make some room and try again.',
    projectChanged: 'The project changed while it was being exported. Try again.',
    unknown: 'Your diary is unchanged. Check that this phone has free space, and try again.',
  },
  ready: {
    title: 'Your export is ready',
    message: 'Share it or save it now. It isn’t kept once you leave this screen.',
    missing_one: '{{count, number}} file is missing',
    missing_other: '{{count, number}} files are missing',
    missingMessage:
      'See missing-files.csv in the export. Keep the project until you have a complete copy.',
    share: 'Share',
    save: 'Save to files',
    savedToast: 'Export saved',
    stillCopying: 'The export is still being copied. Wait until it has finished.',
    notSent: 'The export couldn’t be copied. Check that there’s enough free space, and try again.',
  },
} as const;
