const MAX_SIDE_PX = 1024;

export interface PixelSize {
  width: number;
  height: number;
}

/** `x` and `y` locate the top left corner. */
export interface PixelRectangle extends PixelSize {
  x: number;
  y: number;
}

function clampToInteger(value: number, min: number, max: number): number {
  return Math.min(Math.max(Math.round(value), min), max);
}

/** Scales down, never up, and keeps the aspect ratio. */
export function limitPhotoSize({ width, height }: PixelSize): PixelSize {
  const scale = MAX_SIDE_PX / Math.max(width, height);
  return {
    width: clampToInteger(width * scale, 1, width),
    height: clampToInteger(height * scale, 1, height),
  };
}

/** The native crop rejects a rectangle that is empty or exceeds the image by a rounding error. */
export function clampRectangle(rectangle: PixelRectangle, bounds: PixelSize): PixelRectangle {
  const x = clampToInteger(rectangle.x, 0, bounds.width - 1);
  const y = clampToInteger(rectangle.y, 0, bounds.height - 1);
  return {
    x,
    y,
    width: clampToInteger(rectangle.width, 1, bounds.width - x),
    height: clampToInteger(rectangle.height, 1, bounds.height - y),
  };
}
