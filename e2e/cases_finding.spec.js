import { answer, caseWithChecklist } from '../api/test/support/checklists.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { button, field, heading } from './support/locators.js';
import { shownText, storedText } from './support/steps.js';

const rows = (page) => page.getByRole('button', { name: /^C-\d{4}/ });

test('on a desk, filters are in the address and are remembered, and the table shows 18 cases @long', async ({ open, createTeam }) => {
  const { owner, ben } = await createTeam({ ben: 'user' });
  for (let index = 1; index <= 20; index += 1) {
    await owner.post('/cases', { title: `Job ${index}`, urgent: index % 5 === 0, ownerMemberId: index % 2 ? owner.id : ben.id });
  }
  const page = await open(owner, { size: 'desk', path: '/cases?urgent=true&from=soon' });
  await expect(rows(page)).toHaveCount(4);

  await page.getByRole('searchbox').fill('ben');
  await button(page, 'Owned by Ben').click();
  await expect(rows(page)).toHaveText([/Job 20/, /Job 10/]);
  await expect(page.getByRole('searchbox')).toHaveValue('');
  await expect(page).toHaveURL(new RegExp(`/cases\\?owner=${ben.id}&urgent=true$`));

  await button(page, 'Show as a table').click();
  await expect.poll(() => storedText(page)).toMatch(/table\\*":true/);
  await page.goto('/app/cases');
  await expect(button(page, 'Show as cards')).toBeVisible();
  await expect(rows(page)).toHaveCount(2);
  await expect(page).toHaveURL(/urgent=true/);

  await button(page, 'Remove filter: Urgent').click();
  await button(page, 'Remove filter: Owner: Ben').click();
  await expect(page).toHaveURL(/\/cases$/);
  await expect(button(page, /^C-0003/)).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  await button(page, /^C-0020/).click();
  await expect(heading(page, 'Job 20')).toBeVisible();
  await page.goBack();
  await expect(button(page, /^C-0019/)).toBeVisible();
});

test("a site's history, suggestions and the filters are there after a cold start without a network @long", async ({ open, server, createTeam }) => {
  const { owner, ben } = await createTeam({ ben: 'user' });
  const last = await caseWithChecklist(owner, undefined, { locationText: 'Café Nord', externalRef: 'K-17' });
  await answer(owner, last.items[0], 'fail');
  await owner.post('/cases', { title: 'Second visit', locationText: 'CAFE  NORD', ownerMemberId: ben.id });
  const page = await open(ben);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await expect.poll(() => storedText(page), { timeout: 20_000 }).toContain('Flue is clear');

  server.cut();
  await page.context().setOffline(true);
  await page.reload();
  await button(page, /Second visit/).click();
  await expect(shownText(page, 'Flue is clear: Fail')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Has findings' }).click();
  await page.getByLabel('From').fill('2020-01-01');
  await expectAccessible(page);
  await button(page, 'Show 1 case').click();
  await expect(rows(page)).toHaveText([/Yearly service.*1 finding/]);

  await button(page, 'New case').click();
  await field(page, 'Location').fill('caf');
  await button(page, /^Use CAFE +NORD K-17$/).click();
  await expect(field(page, 'Customer or site reference')).toHaveValue('K-17');
});
