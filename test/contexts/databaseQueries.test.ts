import { QueryClient } from '@tanstack/query-core';
import { expect, test } from 'vitest';

import {
  DATABASE_QUERY_SCOPE,
  matchItemTypes,
  refetchAffectedQueries,
} from '@/contexts/databaseQueries';

const task = { type: 'task' };
const memory = { type: 'memory' };

async function isInvalidatedBy(itemChanges, isAffectedBy) {
  const queryClient = new QueryClient();
  const queryKey = [DATABASE_QUERY_SCOPE, 'list'];
  await queryClient.fetchQuery({ queryKey, queryFn: () => [], meta: { isAffectedBy } });
  await refetchAffectedQueries(queryClient, { itemChanges, isReplaced: false });
  return queryClient.getQueryState(queryKey).isInvalidated;
}

test.each([
  ['an inserted task', [{ previous: null, current: task }], true],
  ['a task that became a memory', [{ previous: task, current: memory }], true],
  ['a commit without item changes', [], true],
  ['an edited memory', [{ previous: memory, current: memory }], false],
])('a task query after %s', async (_, itemChanges, expected) => {
  expect(await isInvalidatedBy(itemChanges, matchItemTypes('task'))).toBe(expected);
});

test('a query without a filter is reread after any commit', async () => {
  expect(await isInvalidatedBy([{ previous: null, current: memory }], undefined)).toBe(true);
});
