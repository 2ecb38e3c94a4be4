import { STARTER_TEMPLATES } from '@teamcase/domain/starterTemplates';
import { expect, test } from './support/fixtures.js';

test('a filter chosen right after an answer includes it', async ({ createTeam, open }) => {
  const { owner } = await createTeam();
  const { id: templateId } = await owner.post('/templates', STARTER_TEMPLATES.inspection);
  const { id } = await owner.post('/cases', { title: 'Harbour depot', templateId });
  const page = await open(owner, { size: 'tablet', path: `/cases/${id}/checklist` });
  const card = (name) => page.getByRole('group', { name, exact: true });
  const fail = await card('Escape routes are clear').getByRole('radio', { name: 'Fail' }).elementHandle();
  const findings = await page.getByRole('tab', { name: /^Findings/ }).elementHandle();

  // In one go, as on a slow phone that has not yet drawn the first tap's result.
  await page.evaluate((controls) => controls.forEach((control) => control.click()), [fail, findings]);

  await expect(card('Date of the visit')).toBeHidden();
  await expect(card('Escape routes are clear')).toBeVisible();
});
