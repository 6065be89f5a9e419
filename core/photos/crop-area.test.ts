import { describe, expect, it } from 'vitest';

import { CROP_CORNERS, FULL_CROP_AREA, moveCropArea, resizeCropArea } from './crop-area';

const [TOP_LEFT, TOP_RIGHT, , BOTTOM_RIGHT] = CROP_CORNERS;
const CENTER_AREA = { left: 0.25, top: 0.25, right: 0.75, bottom: 0.75 };

describe('resizeCropArea', () => {
  it('moves only the edges of the corner', () => {
    const area = resizeCropArea(FULL_CROP_AREA, TOP_RIGHT, { x: -0.25, y: 0.5 });

    expect(area).toEqual({ left: 0, top: 0.5, right: 0.75, bottom: 1 });
  });

  it('stops at the edges of the photo', () => {
    const area = resizeCropArea(CENTER_AREA, BOTTOM_RIGHT, { x: 2, y: 2 });

    expect(area).toEqual({ left: 0.25, top: 0.25, right: 1, bottom: 1 });
  });

  it('keeps a quarter of each side when a corner is dragged past the opposite one', () => {
    const area = resizeCropArea(FULL_CROP_AREA, TOP_LEFT, { x: 2, y: 2 });

    expect(area).toEqual({ left: 0.75, top: 0.75, right: 1, bottom: 1 });
  });
});

describe('moveCropArea', () => {
  it('keeps the size at the edges of the photo', () => {
    const area = moveCropArea(CENTER_AREA, { x: 2, y: -2 });

    expect(area).toEqual({ left: 0.5, top: 0, right: 1, bottom: 0.5 });
  });
});
