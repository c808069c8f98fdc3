import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';
import type { PhoneDescription } from '../preview/description';
import { chromiumOptions, PHONE_WINDOW } from './chromium';
import { openPhone, type Phone } from './openPhone';

/** For scripts: opens a phone in a Chromium of its own, and closes it after `work`. */
export async function withPhone<Result>(
  url: string,
  description: PhoneDescription,
  work: (page: Page, phone: Phone) => Promise<Result>,
  options: BrowserContextOptions = {},
) {
  // A throw-away profile on disk, since a private window's storage is much slower.
  const context = await chromium.launchPersistentContext('', {
    ...chromiumOptions(),
    ...PHONE_WINDOW,
    ...options,
  });
  try {
    const page = await context.newPage();
    return await work(page, await openPhone(page, url, description));
  } finally {
    await context.close();
  }
}
