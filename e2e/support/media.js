import { expect } from '@playwright/test';
import { button } from './locators.js';

export const jpeg = (name, buffer) => ({ name, mimeType: 'image/jpeg', buffer });

/** Goes through the source sheet that `opener` opens. */
export async function addFiles(scope, files, { source = 'Choose a file', opener = 'Add photos or files' } = {}) {
  const opening = scope.getByRole('button', { name: opener });
  const page = opening.page();
  await opening.click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: source }).click();
  await (await chooser).setFiles(files);
}

/** The tile of an item that has been sent. */
export const tile = button;

export const uploadBadge = (page) => page.getByRole('button', { name: /^Unsent:/ });

/** Waits until `locator` holds this many pictures that the browser could decode. */
export const expectPictures = (locator, count = 1) =>
  expect.poll(() => locator.locator('img').evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length)).toBe(count);
