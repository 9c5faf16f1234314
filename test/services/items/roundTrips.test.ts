import { expect, test } from 'vitest';

import { interceptMethods } from '@/test/support/methodInterception';
import { createTestApp } from '@/test/support/testApp';

const DRAFT = { kind: 'text', source: 'app', id: 'a', text: 'call the dentist' };

/** Each logged statement is one round trip to the native module on a phone. */
async function createAppWithStatementLog() {
  const statements = [];
  const app = await createTestApp({
    configurePlatform(platform) {
      platform.databaseDriver = interceptMethods(platform.databaseDriver, (call) => {
        statements.push(call.parameters[0]);
        return call.invokeMethod(...call.parameters);
      });
    },
  });
  async function logStatements(job) {
    await app.services.processPendingWork();
    statements.length = 0;
    await job();
    return statements;
  }
  return { app, logStatements };
}

const countUntilCommit = (statements) => statements.indexOf('COMMIT') + 1;

test('a draft is stored with one statement', async () => {
  const { app, logStatements } = await createAppWithStatementLog();
  expect(await logStatements(() => app.services.drafts.saveDraft(DRAFT))).toHaveLength(1);
});

test('a capture with a draft is saved with five statements', async () => {
  const { app, logStatements } = await createAppWithStatementLog();
  await app.services.drafts.saveDraft(DRAFT);
  const statements = await logStatements(() => app.services.intake.saveCapture(DRAFT));
  expect(countUntilCommit(statements)).toBe(5);
});

test('a tagged task is completed with four statements', async () => {
  const { app, logStatements } = await createAppWithStatementLog();
  const { id } = await app.addTask('milk', { tags: ['shop'] });
  const statements = await logStatements(() => app.services.tasks.completeTasks([id]));
  expect(countUntilCommit(statements)).toBe(4);
});

test('the similar items of all keywords of a suggestion are read with one statement', async () => {
  const { app, logStatements } = await createAppWithStatementLog();
  await app.addTask('Book the vet');
  const statements = await logStatements(() =>
    app.services.suggestions.suggestForText('ask the vet about flea tablets'),
  );
  expect(statements).toHaveLength(1);
});
