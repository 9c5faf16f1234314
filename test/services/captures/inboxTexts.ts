import type { TestApp } from '@/test/support/testApp';
import { getItemTitle } from '@/utils/items';

export async function listInboxTexts({ services }: TestApp) {
  return (await services.captures.listInbox()).items.map(getItemTitle);
}
