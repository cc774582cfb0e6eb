import { z } from 'zod';

import { lineSchema } from '../fields';
import { MAX_ANNOTATION_SHAPE_COUNT, MAX_STROKE_POINT_COUNT } from '../limits';

// Every coordinate and size here is in pixels of the upright original photo.

const pointSchema = z.object({ x: z.number(), y: z.number() });
export type Point = z.infer<typeof pointSchema>;

const rectangleSchema = z.object({
  x: z.int().nonnegative(),
  y: z.int().nonnegative(),
  width: z.int().positive(),
  height: z.int().positive(),
});
export type Rectangle = z.infer<typeof rectangleSchema>;

const styleFields = {
  color: z.enum(['red', 'yellow', 'white']),
  /** The stroke width, or the font size of a text label. */
  size: z.number().positive(),
};

const shapeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('arrow'), ...styleFields, start: pointSchema, end: pointSchema }),
  z.object({ type: z.literal('circle'), ...styleFields, start: pointSchema, end: pointSchema }),
  z.object({
    type: z.literal('freehand'),
    ...styleFields,
    points: z.array(pointSchema).min(1).max(MAX_STROKE_POINT_COUNT),
  }),
  z.object({
    type: z.literal('text'),
    ...styleFields,
    center: pointSchema,
    text: lineSchema.min(1),
  }),
]);
export type Shape = z.infer<typeof shapeSchema>;

export const annotationSchema = z.object({
  crop: rectangleSchema,
  shapes: z.array(shapeSchema).max(MAX_ANNOTATION_SHAPE_COUNT),
});
export type Annotation = z.infer<typeof annotationSchema>;
