import { createExcavationPicture, createRebarPicture, createSlabPourPicture } from './groundworks';
import { renderPicture } from './render';
import { createCranePicture, createScaffoldPicture } from './structures';
import { createBrickworkPicture, createCrackPicture } from './walls';

const PICTURES = {
  scaffold: createScaffoldPicture,
  slabPour: createSlabPourPicture,
  rebar: createRebarPicture,
  crane: createCranePicture,
  excavation: createExcavationPicture,
  brickwork: createBrickworkPicture,
  crack: createCrackPicture,
};

export type PictureName = keyof typeof PICTURES;

export const PICTURE_NAMES = Object.keys(PICTURES) as PictureName[];

/** Returns an SVG drawing of a building site, which stands in for a photo. */
export function drawPicture(name: PictureName): string {
  return renderPicture(PICTURES[name]());
}
