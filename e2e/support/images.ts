import type { Page } from '@playwright/test';

/** Each value is a fraction of the image's width or height. */
export interface ImageRegion {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const WHOLE_IMAGE: ImageRegion = { x: 0, y: 0, width: 1, height: 1 };

/** Fine enough to tell digits apart, and coarse enough to ignore anti-aliasing. */
const GRID_SIZE = 48;

/** Averages `region` into a square grid, and returns the brightness of each cell from 0 to 1. */
export function readBrightnessGrid(
  page: Page,
  dataUri: string,
  region: ImageRegion,
): Promise<number[]> {
  return page.evaluate(
    async ({ source, x, y, width, height, gridSize }) => {
      const image = new Image();
      image.src = source;
      await image.decode();
      const bitmap = await createImageBitmap(
        image,
        x * image.width,
        y * image.height,
        width * image.width,
        height * image.height,
        { resizeWidth: gridSize, resizeHeight: gridSize, resizeQuality: 'high' },
      );

      const context = new OffscreenCanvas(gridSize, gridSize).getContext('2d');
      if (!context) throw new Error('OffscreenCanvas has no 2d context');
      context.filter = 'grayscale(1)';
      context.drawImage(bitmap, 0, 0);
      const { data: rgbaBytes } = context.getImageData(0, 0, gridSize, gridSize);
      return Array.from(
        { length: gridSize ** 2 },
        (_, cellIndex) => rgbaBytes[cellIndex * 4] / 255,
      );
    },
    { source: dataUri, ...region, gridSize: GRID_SIZE },
  );
}
