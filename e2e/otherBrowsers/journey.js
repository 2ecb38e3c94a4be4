// One short day's work in each engine that the Playwright tests do not cover. iPhones use WebKit.
import { after, test } from 'node:test';
import { expect } from '@playwright/test';
import { createTeam } from '../../api/test/support/people.js';
import { startServerForApp } from '../../api/test/support/serverProcess.js';
import { actionsIn, eventually } from './actions.js';
import { BROWSERS, startBrowser } from './browsers.js';

// WebDriver cannot answer a file dialog, so the photo is dropped on the page.
async function dropPhoto(name) {
  const canvas = Object.assign(document.createElement('canvas'), { width: 3200, height: 2400 });
  canvas.getContext('2d').fillRect(0, 0, 1600, 1200);
  const dataTransfer = new DataTransfer();
  dataTransfer.items.add(new File([await new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg'))], name, { type: 'image/jpeg' }));
  window.dispatchEvent(new DragEvent('drop', { dataTransfer, cancelable: true }));
}

async function storedText() {
  const resultOf = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const values = [];
  for (const { name } of await indexedDB.databases()) {
    const database = await resultOf(indexedDB.open(name));
    for (const store of database.objectStoreNames) values.push(await resultOf(database.transaction(store).objectStore(store).getAll()));
    database.close();
  }
  return JSON.stringify(values);
}

/** In order: each step starts on the screen where the last one ended. */
const STEPS = {
  async 'sign in'({ browser, server, owner, type, press }) {
    await browser.get(`${server.appUrl}/app/`);
    const earlier = new Set(server.mails);
    await type('E-mail', owner.email);
    await press('Send code');
    const { subject } = await server.waitForMail(owner.email, /sign-in code/, (mail) => !earlier.has(mail));
    await type('Code', /\d{6}/.exec(subject)[0]);
    await press('Sign in');
  },

  async 'create a case'({ owner, type, press }) {
    await press('New case');
    await type('Title', 'Pump room leak');
    await press('Save');
    await eventually(async () => expect(await owner.get('/cases')).toMatchObject([{ title: 'Pump room leak' }]));
  },

  async 'add a task'({ owner, type, press, see }) {
    await press('Tasks');
    await type('Add a task', 'Replace the seal');
    await press('Add task');
    await see('0 of 1 done');
    await eventually(async () => expect(await owner.get('/cases')).toMatchObject([{ taskCount: 1 }]));
  },

  async 'add a photo'({ browser, owner, press, see, withElement }) {
    await press('Media');
    await see('No photos or files yet');
    await browser.executeScript(dropPhoto, 'leak.jpg');
    const [{ id }] = await owner.get('/cases');
    await eventually(async () => expect(await owner.get(`/cases/${id}/media`)).toMatchObject([{ fileName: 'leak.jpg', width: 2560, height: 1920 }]));
    await withElement('[aria-label]', 'leak.jpg', async (tile) => {
      expect(await browser.executeScript((element) => element.querySelector('img')?.naturalWidth ?? 0, tile)).toBeGreaterThan(0);
    });
  },

  async 'sign off'({ browser, owner, type, press, see, withElement }) {
    const [{ id }] = await owner.get('/cases');
    const [task] = await owner.get(`/cases/${id}/tasks`);
    await owner.patch(`/tasks/${task.id}`, { version: task.version, status: 'done' });
    await press('Info');
    await press('Sign off');
    await type('Name', 'Dana Reyes');
    await press('Continue to sign');
    await withElement('[role=img]', 'Sign here', (origin) =>
      browser.actions().move({ origin, x: -80, y: 20 }).press().move({ origin, x: 0, y: -30 }).move({ origin, x: 80, y: 20 }).release().perform()
    );
    await press('Sign');
    await see('Dana Reyes');
    await eventually(async () => expect(await owner.get(`/cases/${id}/signatures`)).toMatchObject([{ state: 'valid' }]));
    const [{ drawing }] = await owner.get(`/cases/${id}/signatures`);
    const { points } = drawing.shapes[0];
    // The stroke lies evenly about the middle of the pad.
    expect(Math.abs(points[0] + points.at(-2) - drawing.width)).toBeLessThan(20);
    expect(points[0]).toBeLessThan(points.at(-2));
  },

  async 'start offline'({ browser, server, press, see }) {
    await eventually(async () => {
      expect(await browser.executeScript(async () => (await navigator.serviceWorker.getRegistration())?.active?.state)).toBe('activated');
      expect(await browser.executeScript(storedText)).toContain('Replace the seal');
    });
    const address = await browser.getCurrentUrl();
    await browser.get('about:blank');
    server.cut();
    await browser.get(address);
    await see('Offline — showing saved data');
    await press('Tasks');
    await see('Replace the seal');
  },
};

const server = await startServerForApp();
after(() => server.stop());

for (const [name, kind] of Object.entries(BROWSERS)) {
  test(name, async (t) => {
    await server.reset();
    const [browser, { owner }] = await Promise.all([startBrowser(t, kind), createTeam(server)]);
    for (const [title, step] of Object.entries(STEPS)) {
      await step({ browser, server, owner, ...actionsIn(browser) }).catch((cause) => Promise.reject(new Error(`Could not ${title}.`, { cause })));
    }
  });
}
