import { MAX_ANNOTATION_SHAPE_COUNT } from '@sitelog/protocol';
import { expect, it } from 'vitest';

import { createBlankAnnotation } from './crop';
import { createAnnotationEditor } from './editor';

const imageSize = { width: 4000, height: 3000 };
const [start, end] = [
  { x: 100, y: 100 },
  { x: 200, y: 150 },
];

function createEditor(tool, shapes = []) {
  const editor = createAnnotationEditor(imageSize, { ...createBlankAnnotation(imageSize), shapes });
  editor.state.setState({ tool, canvasSize: { width: 400, height: 300 } });
  return {
    ...editor,
    getAnnotation: () => editor.state.getState().history.present,
    drag(from, to) {
      editor.beginDrag(from);
      editor.moveDrag(to);
      editor.endGesture('drag', true);
    },
    typeLabel(point, text) {
      editor.openLabel(point);
      editor.closeLabel(text);
    },
  };
}

it('stores an arrow in pixels of the photo', () => {
  const editor = createEditor('arrow');

  editor.drag(start, end);

  expect(editor.getAnnotation().shapes).toEqual([
    {
      type: 'arrow',
      color: 'yellow',
      size: 50,
      start: { x: 1000, y: 1000 },
      end: { x: 2000, y: 1500 },
    },
  ]);
});

it('draws nothing with the first finger of a pinch', () => {
  const editor = createEditor('freehand');
  editor.beginDrag(start);
  editor.moveDrag(end);

  editor.beginPinch(end);
  editor.endGesture('drag', true);
  editor.movePinch(end, 2);
  editor.endGesture('pinch', true);

  expect(editor.getAnnotation()).toEqual({
    crop: { x: 1000, y: 750, width: 2000, height: 1500 },
    shapes: [],
  });
});

it('adds no undo step for a gesture that changes nothing', () => {
  const editor = createEditor('zoom');

  editor.drag(start, end);

  expect(editor.state.getState().history.past).toEqual([]);
});

it('moves a label by the length of the drag', () => {
  const editor = createEditor('text');
  editor.typeLabel(start, 'Crack');

  editor.drag({ x: 110, y: 100 }, { x: 210, y: 150 });

  expect(editor.getAnnotation().shapes).toMatchObject([{ center: { x: 2000, y: 1500 } }]);
});

it('replaces the text of a label that is tapped', () => {
  const editor = createEditor('text');
  editor.typeLabel(start, 'Crack');

  editor.typeLabel(start, '  Crack \n 3 mm ');

  expect(editor.getAnnotation().shapes).toMatchObject([{ text: 'Crack 3 mm' }]);
});

it('removes a label whose text is cleared', () => {
  const editor = createEditor('text');
  editor.typeLabel(start, 'Crack');

  editor.typeLabel(start, ' ');

  expect(editor.getAnnotation().shapes).toEqual([]);
});

it('adds no shape past the limit', () => {
  const arrow = { type: 'arrow', color: 'red', size: 5, start, end };
  const editor = createEditor('circle', Array(MAX_ANNOTATION_SHAPE_COUNT).fill(arrow));

  editor.drag(start, end);
  editor.typeLabel(start, 'Crack');

  expect(editor.getAnnotation().shapes).toHaveLength(MAX_ANNOTATION_SHAPE_COUNT);
});
