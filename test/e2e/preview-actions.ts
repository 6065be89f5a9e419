import type { Page } from 'playwright-core';
import { vi } from 'vitest';

import type { DevCommand } from './dev-command';

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Completes onboarding with AI consent, and signs in with the code that the dev command prints. */
export async function signIn(page: Page, devCommand: DevCommand, email: string): Promise<void> {
  await page.goto(devCommand.metroUrl);
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await pressButton(page, 'Continue');
  await page.getByRole('switch', { name: 'Allow AI processing' }).click();
  await pressButton(page, 'Continue');

  const outputOffset = devCommand.getOutput().length;
  await fillField(page, 'Email', email);
  await pressButton(page, 'Send code');
  const code = await vi.waitUntil(
    () => /Sign-in code for .*: (\d{6})/.exec(devCommand.getOutput().slice(outputOffset))?.[1],
    60_000,
  );
  await fillField(page, 'Code', code);
  await pressButton(page, 'Sign in');
}

export async function signUp(page: Page, devCommand: DevCommand, email: string): Promise<void> {
  await signIn(page, devCommand, email);
  await fillField(page, 'Name', 'Mum');
  await pressButton(page, 'Save');
}

export async function requestTypedEstimate(page: Page): Promise<void> {
  await pressButton(page, 'Log meal');
  await fillField(page, 'What did you eat?', 'two boiled eggs and toast');
  await pressButton(page, 'Estimate');
}

export function getCalorieRingLabel(page: Page): Promise<string | null> {
  return page.getByRole('img', { name: /^Eaten/ }).getAttribute('aria-label');
}
