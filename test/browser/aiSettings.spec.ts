import { expect, test as baseTest } from './support/fixtures';
import { respondWithAnswer, respondWithJson, startChatServer } from '../support/chatServer';
import { buildSortAnswer } from '../support/fakeAiClient';

const test = baseTest.extend<{ server: Awaited<ReturnType<typeof startChatServer>> }>({
  server: async ({ app, panel, phone }, provide) => {
    const server = await startChatServer(respondWithAnswer(buildSortAnswer()));
    await app.launchApp();
    await panel.getByLabel('AI service').selectOption('Real client');
    await phone.getByRole('button', { name: 'Settings' }).click();
    await phone.getByRole('button', { name: /^AI sorting/ }).click();
    await phone.getByRole('switch', { name: 'AI sorting' }).click();
    await provide(server);
    server.close();
  },
});

test('the real client is set up with an address, a key and a listed model', async ({
  phone,
  server,
}) => {
  const apiKey = crypto.randomUUID();
  await phone.getByLabel('Address').fill(`${server.origin}/`);
  await phone.getByLabel('Key', { exact: true }).fill(apiKey);
  server.handler = respondWithJson(200, { data: [{ id: 'small' }, { id: 'large' }] });
  await phone.getByRole('button', { name: 'List models' }).click();
  await phone.getByRole('radio', { name: 'small' }).click();

  server.handler = respondWithAnswer(buildSortAnswer());
  await phone.getByRole('button', { name: 'Test connection' }).click();

  await expect(phone.getByText('Connected', { exact: true })).toBeVisible();
  expect(server.requests.at(-1)).toMatchObject({
    path: '/v1/chat/completions',
    headers: { authorization: `Bearer ${apiKey}` },
    body: { model: 'small' },
  });
});

test('Test connection names the cause of a failure', async ({ phone, server }) => {
  server.handler = respondWithJson(401, { error: { message: 'Missing bearer token' } });
  await phone.getByLabel('Address').fill(server.origin);
  await phone.getByLabel('Model', { exact: true }).fill('small');

  await phone.getByRole('button', { name: 'Test connection' }).click();

  await expect(phone.getByText('This server needs a key.')).toContainText('Missing bearer token');
});

test('an invalid address gets its error beside the field', async ({ phone, server }) => {
  await phone.getByLabel('Address').fill(`${server.origin}/v1?key=secret`);

  await phone.getByLabel('Address').blur();

  await expect(phone.getByRole('alert')).toContainText('The key has its own field.');
});

test('Back saves the field that is being typed', async ({ app, phone, page, server }) => {
  await phone.getByLabel('Address').fill(server.origin);

  await page.keyboard.press('Escape');

  await expect
    .poll(() => app.runWithServices(({ settings }) => settings.getSettings().aiBaseUrl))
    .toBe(server.origin);
});
