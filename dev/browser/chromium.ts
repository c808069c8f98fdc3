import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { sync as findOnPath } from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

export const PHONE_WINDOW = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
} satisfies BrowserContextOptions;

export function chromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM ?? NAMES.map((name) => findOnPath(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM to its program.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
