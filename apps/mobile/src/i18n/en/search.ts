export const search = {
  open: 'Search',
  placeholder: 'Search your diary',
  thisProject: 'This project',
  allProjects: 'All projects',
  introTitle: 'Find any entry',
  introMessage: 'Search titles, transcripts, photo captions and locations, in any language.',
  noMatchTitle: 'Nothing found',
  noMatchMessage: 'Check the spelling, or try fewer words. Search covers entries, not day sheets.',
  indexing: 'Still going through your diary. More results may appear.',
} as const;
