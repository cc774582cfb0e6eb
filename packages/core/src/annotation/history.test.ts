import { expect, it } from 'vitest';

import { createHistory, pushHistory, redoHistory, undoHistory } from './history';

const history = pushHistory(pushHistory(createHistory('blank'), 'arrow'), 'circle');

it('undoes changes in reverse order', () => {
  expect(undoHistory(history).present).toBe('arrow');
  expect(undoHistory(undoHistory(history)).present).toBe('blank');
});

it('redoes an undone change', () => {
  expect(redoHistory(undoHistory(history))).toEqual(history);
});

it('has nothing to redo after a new change', () => {
  expect(redoHistory(pushHistory(undoHistory(history), 'label')).present).toBe('label');
});
