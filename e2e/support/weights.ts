import { expect, type Page } from '@playwright/test';

const THUMB_WIDTH = 20;
const MAX_WEIGHT = 10;

/** Taps the track of a factor's slider on the Weights screen. */
export async function setWeight(page: Page, factorName: string, weight: number) {
  const slider = page.getByRole('slider', { name: factorName, exact: true });
  await slider.hover();
  const { width, height } = (await slider.boundingBox())!;
  const x = THUMB_WIDTH / 2 + ((width - THUMB_WIDTH) * weight) / MAX_WEIGHT;
  await slider.click({ position: { x, y: height / 2 } });
  await expect(slider).toHaveAttribute('aria-valuenow', String(weight));
}
