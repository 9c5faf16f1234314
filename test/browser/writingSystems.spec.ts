import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getCaptureField, typeCapture } from './support/inboxPage';
import { findClippedText } from './support/layoutChecks';

const ARABIC_TEXT = 'مفتاح البيت عند الجار';
const CHINESE_TEXT = '明天去银行取钱然后到超市买牛奶鸡蛋和面包再给妈妈打电话问周末的安排';

test.beforeEach(({ app }) => app.launchApp());

test('Arabic runs right to left in the field and in the Inbox', async ({ phone }) => {
  await typeCapture(phone, ARABIC_TEXT);
  await expect(getCaptureField(phone)).toHaveCSS('direction', 'rtl');
  await getButton(phone, 'Save').click();

  const title = phone.getByRole('tabpanel', { name: 'Inbox' }).getByText(ARABIC_TEXT);
  await expect(title).toHaveCSS('direction', 'rtl');
  await expect(title).toHaveCSS('text-align', 'start');
});

test('Chinese without spaces wraps and is not clipped', async ({ app, phone }) => {
  await app.addTextCapture(CHINESE_TEXT);
  await app.addTextCapture(ARABIC_TEXT);

  await getButton(phone, 'Sort one at a time').click();

  await expect(phone.getByRole('group', { name: 'Original capture' })).toContainText(CHINESE_TEXT);
  expect(await findClippedText(phone)).toEqual([]);
});

test('search highlights a match inside Chinese and Arabic text', async ({ app, phone }) => {
  await app.addTextCapture(CHINESE_TEXT);
  await app.addTextCapture(ARABIC_TEXT);
  await getButton(phone, 'Search').click();

  for (const query of ['银行', 'البيت']) {
    await phone.getByRole('searchbox').fill(query);
    await expect(phone.getByTestId('search-match')).toHaveText([query]);
  }
});
