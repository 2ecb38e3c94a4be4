// What people do on many screens.
import { expect } from '@playwright/test';
import { button, field, heading } from './locators.js';

/** Covered screens stay in the page, so plain text has to be told from their hidden copies. */
export const shownText = (scope, text) => scope.getByText(text).filter({ visible: true });

export const openSection = (page, name) => page.getByRole('tab', { name, exact: true }).click();

export async function signInWithCode(page, server, email) {
  const earlier = new Set(server.mails);
  await page.getByLabel('E-mail').fill(email);
  await button(page, 'Send code').click();
  const { subject } = await server.waitForMail(email, /sign-in code/, (mail) => !earlier.has(mail));
  await field(page, 'Code').fill(/\d{6}/.exec(subject)[0]);
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Check your e-mail')).toBeHidden();
}

/** All that the app has put in the browser's database, as one text. */
export async function storedText(page) {
  const { origins } = await page.context().storageState({ indexedDB: true });
  return JSON.stringify(origins);
}
