import { test as plainTest, expect } from '@playwright/test';
import { openPhone, type Phone } from '../../../dev/browser/openPhone';
import { startFolderHost } from '../../../dev/folderHost';
import { folderPreviewUrl } from '../../../dev/folderHost/address';
import type { PhoneDescription } from '../../../dev/preview/description';
import { watchForFaults } from './faults';

export { CARD, INTERNAL } from '../../../dev/preview/description';
export { TEST_PIN } from '../../../dev/testPin';
export { expect };

export const test = plainTest.extend<{
  faults: string[];
  /** Opens the sample phone, or the one described. Once a test. */
  openPhone(description?: PhoneDescription): Promise<Phone>;
  /** Opens the folder preview: the real engine on a real folder. */
  openFolder(folder: string, description?: PhoneDescription): Promise<Phone>;
}>({
  faults: [
    async ({ context }, provide) => {
      const faults = watchForFaults(context);
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],

  openPhone: ({ page, baseURL }, provide) =>
    provide((description) => openPhone(page, baseURL, description)),

  async openFolder({ page, baseURL }, provide) {
    const hosts = [];
    await provide(async (folder, description) => {
      const host = await startFolderHost(folder, baseURL);
      hosts.push(host);
      await page.goto('about:blank');
      return openPhone(page, folderPreviewUrl(baseURL, host), description);
    });
    await page.close();
    await Promise.all(hosts.map((host) => host.stop()));
  },
});
