import { expect, test } from './support/fixtures.js';
import { button, field } from './support/locators.js';

test('a checklist text keeps the focus as it grows, and a dialog closes only when that is meant @long', async ({ createTeam, open }) => {
  const { owner } = await createTeam();
  const items = ['One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven'].map((label) => ({ label, type: 'text' }));
  const { id: templateId } = await owner.post('/templates', { name: 'Survey', sections: [{ title: 'Site', items }] });
  const { id } = await owner.post('/cases', { title: 'Harbour depot', templateId });
  const page = await open(owner, { path: `/cases/${id}/checklist`, viewport: { width: 390, height: 600 } });

  await test.step('typing past the edge of the screen', async () => {
    const answer = page.getByRole('group', { name: 'Two', exact: true }).getByRole('textbox');
    const text = `${'line\n'.repeat(12)}end`;
    await answer.click();
    await page.keyboard.type(text, { delay: 10 });
    await expect(answer).toBeFocused();
    await expect(answer).toHaveValue(text);
    await answer.fill('');
  });

  await test.step('removing a checklist asks first', async () => {
    await button(page, 'Checklist options').click();
    await button(page, 'Remove this checklist').click();
    await expect(page.getByRole('dialog', { name: 'Remove this checklist?' })).toBeVisible();
    await button(page, 'Cancel').click();
  });

  await page.goto(`/app/cases/${id}`);
  await button(page, 'More actions').click();
  await button(page.getByRole('dialog'), 'Delete case').click();
  const dialog = page.getByRole('dialog', { name: /^Delete/ });

  await test.step('Escape while an input method is composing', async () => {
    await field(dialog, /./).click();
    const browser = await page.context().newCDPSession(page);
    await browser.send('Input.imeSetComposition', { text: 'ぽんぷ', selectionStart: 3, selectionEnd: 3 });
    await page.keyboard.press('Escape');
    await browser.send('Input.insertText', { text: '' });
    await field(dialog, /./).fill('C-0001');
  });

  await test.step('a delete that is running cannot be cancelled', async () => {
    let release;
    const held = new Promise((resolve) => (release = resolve));
    await page.route(`**/cases/${id}*`, async (route) => (route.request().method() === 'DELETE' && (await held), route.continue()));
    await button(dialog, 'Delete case').click();
    await expect(button(dialog, 'Cancel')).toBeDisabled();
    await page.keyboard.press('Escape');
    await expect(dialog).toBeVisible();
    release();
    await expect(page.getByText('C-0001 was deleted')).toBeVisible();
  });
});
