/** Edges as fractions of the photo's width and height, from its top left corner. */
export interface CropArea {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** In the same fractions as `CropArea`. */
export interface CropOffset {
  x: number;
  y: number;
}

export const CROP_CORNERS = [
  { name: 'topLeft', xEdge: 'left', yEdge: 'top' },
  { name: 'topRight', xEdge: 'right', yEdge: 'top' },
  { name: 'bottomLeft', xEdge: 'left', yEdge: 'bottom' },
  { name: 'bottomRight', xEdge: 'right', yEdge: 'bottom' },
] as const;
export type CropCorner = (typeof CROP_CORNERS)[number];

export const FULL_CROP_AREA: CropArea = { left: 0, top: 0, right: 1, bottom: 1 };

const MIN_SIDE = 0.25;

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Moves one corner. The area stays inside the photo and keeps a minimum size. */
export function resizeCropArea(area: CropArea, corner: CropCorner, { x, y }: CropOffset): CropArea {
  const movedEdges: CropArea = {
    left: clampValue(area.left + x, 0, area.right - MIN_SIDE),
    top: clampValue(area.top + y, 0, area.bottom - MIN_SIDE),
    right: clampValue(area.right + x, area.left + MIN_SIDE, 1),
    bottom: clampValue(area.bottom + y, area.top + MIN_SIDE, 1),
  };
  const { xEdge, yEdge } = corner;
  return { ...area, [xEdge]: movedEdges[xEdge], [yEdge]: movedEdges[yEdge] };
}

/** Moves the whole area, up to the edges of the photo. */
export function moveCropArea({ left, top, right, bottom }: CropArea, offset: CropOffset): CropArea {
  const x = clampValue(offset.x, -left, 1 - right);
  const y = clampValue(offset.y, -top, 1 - bottom);
  return { left: left + x, top: top + y, right: right + x, bottom: bottom + y };
}
