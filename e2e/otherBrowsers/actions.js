// What a person does in a WebDriver session. Each action waits for its target, and tries again if the screen is still moving.
import { expect } from '@playwright/test';

const PATIENCE = { timeout: 30_000, intervals: [100] };

/** Resolves once `check` stops throwing. */
export const eventually = (check) => expect(check).toPass(PATIENCE);

// Runs in the page. Covered screens stay in it, so only what is on top counts.
function findOnTop(selector, name) {
  return [...document.querySelectorAll(selector)].find((element) => {
    if (![element.getAttribute('aria-label'), element.textContent.trim()].includes(name)) return false;
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });
}

export function actionsIn(browser) {
  const withElement = (selector, name, act) =>
    eventually(async () => {
      const element = await browser.executeScript(findOnTop, selector, name);
      if (!element) throw new Error(`"${name}" is not on screen, which says:\n${await browser.executeScript(() => document.body.innerText)}`);
      await act?.(element);
    });

  return {
    withElement,
    see: (text) => withElement('*', text),
    press: (name) => withElement('button, [role=button], [role=tab], [role=checkbox]', name, (element) => element.click()),
    type: (label, text) => withElement('input, textarea', label, (element) => element.sendKeys(text)),
  };
}
