import { describe, expect, it } from 'vitest';

import { buildTranscriptView } from './transcriptView';

const transcript = { text: 'Gap of 30 mm', status: 'done', supersededEditIds: [] };

describe('when two offline phones edit one text', () => {
  const edits = [
    { id: 'b', revision: 1, editedAt: '2027-01-11T11:00:00.000Z', text: '300 mm' },
    { id: 'a', revision: 1, editedAt: '2027-01-11T11:30:00.000Z', text: '350 mm' },
  ];

  it('shows the later edit', () => {
    expect(buildTranscriptView(transcript, edits, undefined).text).toBe('350 mm');
  });

  it('points out the other edit', () => {
    expect(buildTranscriptView(transcript, edits, undefined).hasConcurrentEdit).toBe(true);
  });

  it('is settled by an edit that follows both, even from a clock that is behind', () => {
    const edit = { id: 'c', revision: 2, editedAt: '2027-01-11T09:00:00.000Z', text: '325 mm' };

    const view = buildTranscriptView(transcript, [...edits, edit], undefined);

    expect(view).toMatchObject({ text: '325 mm', hasConcurrentEdit: false });
  });
});
