import type { Page } from '@playwright/test';

import { pressButton } from './preview';

const ROOM_PALETTES = [
  { wall: '#E9DFD0', floor: '#B48A62', sofa: '#56756B' },
  { wall: '#D5DEE6', floor: '#8C7A6B', sofa: '#C9784E' },
  { wall: '#F0E6DF', floor: '#C7A884', sofa: '#4B5F86' },
];

function drawRoom(index: number): string {
  const { wall, floor, sofa } = ROOM_PALETTES[index % ROOM_PALETTES.length];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 120 90">
    <path d="M0 0h120v90H0z" fill="${wall}"/><path d="M0 66h120v24H0z" fill="${floor}"/>
    <path d="M66 14h42v40H66z" fill="#BFE0F5" stroke="#FFF" stroke-width="2"/><path d="M87 14v40" stroke="#FFF"/>
    <path d="M20 20h18v14H20z" fill="${sofa}" opacity="0.5" stroke="#444"/>
    <rect x="12" y="46" width="44" height="20" rx="4" fill="${sofa}"/><rect x="8" y="56" width="52" height="16" rx="4" fill="${sofa}" stroke="#0002"/>
    <ellipse cx="78" cy="79" rx="22" ry="6" fill="#FFF6"/>
  </svg>`;
}

/** Drawn rooms as JPEG files. */
function createPhotoFiles(page: Page, count: number) {
  return Promise.all(
    Array.from({ length: count }, async (_, index) => {
      const dataUrl = await page.evaluate(async svg => {
        const image = Object.assign(new Image(), {
          src: `data:image/svg+xml,${encodeURIComponent(svg)}`,
        });
        await image.decode();
        const canvas = Object.assign(document.createElement('canvas'), {
          width: image.width,
          height: image.height,
        });
        canvas.getContext('2d')?.drawImage(image, 0, 0);
        return canvas.toDataURL('image/jpeg');
      }, drawRoom(index));
      return {
        name: `room-${index}.jpg`,
        mimeType: 'image/jpeg',
        buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
      };
    }),
  );
}

/** Adds photos in the open editor. */
export async function addPhotos(
  page: Page,
  count: number,
  labels = ['Add photos', 'Choose from library'],
) {
  const files = await createPhotoFiles(page, count);
  const fileChooser = page.waitForEvent('filechooser');
  for (const label of labels) await pressButton(page, label);
  await (await fileChooser).setFiles(files);
}
