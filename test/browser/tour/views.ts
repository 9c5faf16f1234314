import type { Locator, Page } from '@playwright/test';

import type { AppDriver } from '../support/appDriver';

export interface StepContext {
  app: AppDriver;
  page: Page;
  phone: Locator;
}

/** A string or pattern is the name of a button to press. */
export type Step = string | RegExp | ((context: StepContext) => Promise<unknown>);

/** A screen, sheet or state to check, with the steps that reach it from the previous view. */
export interface View {
  /** For a screen or a sheet, the kind followed by the name of the component that declares it. */
  id: string;
  steps: Step[];
  /** Visible once the view has loaded. */
  getMarker(phone: Locator): Locator;
}

export interface Journey {
  title: string;
  launchOptions?: Parameters<AppDriver['launchApp']>[0];
  views: View[];
}

export function defineState(text: string, ...steps: Step[]): View {
  return {
    id: `state ${text}`,
    steps,
    getMarker: (phone) => phone.getByText(text).filter({ visible: true }).first(),
  };
}

export function defineScreen(componentName: string, text: string, ...steps: Step[]): View {
  return { ...defineState(text, ...steps), id: `screen ${componentName}` };
}

export function defineSheet(componentName: string, title: string, ...steps: Step[]): View {
  return {
    id: `sheet ${componentName}`,
    steps,
    getMarker: (phone) => phone.getByRole('dialog', { name: title }),
  };
}

export const pressBack: Step = ({ page }) => page.keyboard.press('Escape');

export function pressControl(role: 'radio' | 'switch' | 'tab', name: string): Step {
  return ({ phone }) => phone.getByRole(role, { name }).click();
}

export function fillField(label: string, text: string): Step {
  return ({ phone }) =>
    phone.getByLabel(label, { exact: true }).and(phone.locator('input, textarea')).fill(text);
}

export function selectRow(name: RegExp): Step {
  return ({ phone }) => phone.getByRole('button', { name }).press('Shift+Enter');
}
