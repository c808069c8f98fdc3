import type { Page } from '@playwright/test';
import type { PhoneControls } from '../preview/controls';
import type { PhoneDescription } from '../preview/description';

/** The phone's controls, from outside the browser. */
export type Phone = {
  [Name in keyof PhoneControls]: (
    ...args: Parameters<PhoneControls[Name]>
  ) => Promise<Awaited<ReturnType<PhoneControls[Name]>>>;
} & {
  /** Kills the app and starts it again. The phone and the app's saved data stay. */
  relaunch(): Promise<void>;
};

/** Fails with the page's own error if the phone cannot start. */
async function load(page: Page, navigate: () => Promise<unknown>) {
  await new Promise((resolve, reject) => {
    page.once('pageerror', reject);
    navigate()
      .then(() => page.waitForFunction(() => window.phone !== undefined))
      .then(resolve, reject)
      .finally(() => page.off('pageerror', reject));
  });
}

/** Opens the preview at `url` on the described phone. Once for each browser context. */
export async function openPhone(page: Page, url: string, description: PhoneDescription = {}) {
  await page.addInitScript(`window.phoneDescription = ${JSON.stringify(description)}`);
  await load(page, () => page.goto(url));

  const inPage =
    (name: string) =>
    (...args: unknown[]) =>
      page.evaluate((call) => Reflect.get(window.phone!.controls, call.name)(...call.args), {
        name,
        args,
      });
  // Without its own `then`, the proxy would be taken for a promise.
  const own = { then: undefined, relaunch: () => load(page, () => page.reload()) };
  return new Proxy(own, {
    get: (_, name) =>
      typeof name === 'symbol' || name in own ? Reflect.get(own, name) : inPage(name),
  }) as unknown as Phone;
}
