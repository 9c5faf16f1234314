import { expect, test } from '@/test/browser/support/fixtures';

const OUTPUT_DIRECTORY = 'docs/images';
const ANIMATION_DURATION_MS = 800;

test('generate the README screenshots', async ({ app, page, phone }) => {
  async function saveScreenshot(name: string): Promise<void> {
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await phone.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
  }

  await app.launchApp({ settings: { transcriptionOffered: true, dailyNoteOffered: true } });
  await app.addSampleData();
  await app.restartApp();
  await expect(phone.getByText('call the dentist tomorrow at 10')).toBeVisible();
  await saveScreenshot('inbox');

  await phone.getByRole('tab', { name: 'Tasks' }).click();
  await saveScreenshot('tasks');

  await phone.getByRole('button', { name: 'Capture', exact: true }).click();
  const textField = phone.getByRole('dialog').getByRole('textbox');
  await textField.fill(
    'call the vet tomorrow at nine, oh also bin bags, and the gate code is 4417',
  );
  await saveScreenshot('capture');
  await textField.clear();
  await page.keyboard.press('Escape');

  await page.emulateMedia({ colorScheme: 'dark' });
  await phone.getByRole('tab', { name: 'Memories' }).click();
  await saveScreenshot('memories');
});
