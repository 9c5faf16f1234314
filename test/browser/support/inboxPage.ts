import { expect, type Locator } from '@playwright/test';

import { getButton } from './controls';

/** A whole Inbox row with its buttons. `title` is its text or "Voice note, 0:42". */
export const getInboxRow = (phone: Locator, title: string | RegExp) =>
  phone.getByRole('tabpanel', { name: 'Inbox' }).getByRole('group', { name: title, exact: true });

export const getCaptureField = (phone: Locator) =>
  phone.getByRole('textbox', { name: 'Your thought' });

export async function openCaptureSheet(phone: Locator) {
  await getButton(phone, 'Capture').click();
  await expect(getCaptureField(phone)).toBeFocused();
}

export async function typeCapture(phone: Locator, text: string) {
  await openCaptureSheet(phone);
  await getCaptureField(phone).fill(text);
}

export async function expectEmptyInbox(phone: Locator) {
  await expect(phone.getByText('Nothing waiting. Capture something.')).toBeVisible();
}
