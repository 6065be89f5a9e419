import { clampRectangle, limitPhotoSize } from './photo-geometry';

describe('limitPhotoSize', () => {
  it('scales the longer side down to 1024 pixels', () => {
    expect(limitPhotoSize({ width: 3024, height: 4032 })).toEqual({ width: 768, height: 1024 });
  });

  it('does not enlarge a small photo', () => {
    expect(limitPhotoSize({ width: 640, height: 480 })).toEqual({ width: 640, height: 480 });
  });
});

describe('clampRectangle', () => {
  const bounds = { width: 1024, height: 768 };

  it('stays inside the bounds after rounding', () => {
    const rectangle = clampRectangle({ x: 100.5, y: -3, width: 923.5, height: 800 }, bounds);

    expect(rectangle).toEqual({ x: 101, y: 0, width: 923, height: 768 });
  });

  it('never returns an empty rectangle', () => {
    const rectangle = clampRectangle({ x: 1024, y: 768, width: 0, height: 0 }, bounds);

    expect(rectangle).toEqual({ x: 1023, y: 767, width: 1, height: 1 });
  });
});
