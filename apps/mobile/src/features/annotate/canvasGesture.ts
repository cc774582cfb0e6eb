import type { AnnotationEditor } from '@sitelog/core';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

const MIN_DRAG_DISTANCE = 6;

/** One finger uses the selected tool. Two fingers zoom and move the photo with any tool. */
export function createCanvasGesture(editor: AnnotationEditor): ComposedGesture {
  const drag = Gesture.Pan()
    .withTestId('canvas-drag')
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(({ x, y }) => editor.beginDrag({ x, y }))
    .onUpdate(({ x, y }) => editor.moveDrag({ x, y }))
    .onFinalize((_event, isCompleted) => editor.endGesture('drag', isCompleted));

  const tap = Gesture.Tap()
    .withTestId('canvas-tap')
    .runOnJS(true)
    .onEnd(({ x, y }, isCompleted) => {
      if (isCompleted && editor.state.getState().tool === 'text') editor.openLabel({ x, y });
    });

  const pinch = Gesture.Pinch()
    .withTestId('canvas-pinch')
    .runOnJS(true)
    .onStart(({ focalX: x, focalY: y }) => editor.beginPinch({ x, y }))
    .onUpdate(({ focalX: x, focalY: y, scale, numberOfPointers }) => {
      // When one finger lifts, the focal point jumps to the other.
      if (numberOfPointers > 1) editor.movePinch({ x, y }, scale);
    })
    .onFinalize((_event, isCompleted) => editor.endGesture('pinch', isCompleted));

  return Gesture.Race(Gesture.Simultaneous(pinch, drag), tap);
}
