import { findAnimations, recordAnimations } from './accessibility/animations';
import {
  findAxeViolations,
  findSmallControls,
  findUnlabelledControls,
} from './accessibility/controls';
import { emulateFontScale, findClippedText } from './accessibility/text';
import { visitEveryScreen } from './accessibility/visitEveryScreen';
import { expect, test } from './support';

test.describe.configure({ timeout: 600_000 });
test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Runs each check on every screen, and saves a screenshot of each to the test's output directory. */
async function collectViolations(page, phone, checks) {
  const violations = [];
  let screenCount = 0;
  await visitEveryScreen(page, phone, async (screenName) => {
    for (const check of checks) {
      for (const violation of await check(page)) violations.push(`${screenName}: ${violation}`);
    }
    screenCount += 1;
    const fileName = `${String(screenCount).padStart(2, '0')} ${screenName}.png`;
    await page.screenshot({ path: test.info().outputPath(fileName) });
  });
  return violations;
}

for (const colorScheme of ['light', 'dark']) {
  test(`no screen has an accessibility violation in the ${colorScheme} theme`, async ({
    page,
    openPhone,
  }) => {
    await page.emulateMedia({ colorScheme });
    const checks = [findAxeViolations, findUnlabelledControls, findSmallControls];
    expect(await collectViolations(page, await openPhone(), checks)).toEqual([]);
  });
}

test('every screen fits a width of 320 dp', async ({ page, openPhone }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const checks = [findClippedText, findSmallControls];
  expect(await collectViolations(page, await openPhone(), checks)).toEqual([]);
});

test('no text is clipped at font scale 2', async ({ page, openPhone }) => {
  await page.setViewportSize({ width: 360, height: 800 });
  await emulateFontScale(page, 2);
  const phone = await openPhone();
  await expect(page.getByText('Get started')).toHaveCSS('font-size', '28px');
  expect(await collectViolations(page, phone, [findClippedText])).toEqual([]);
});

test('no screen animates under reduced motion', async ({ page, openPhone }) => {
  await recordAnimations(page);
  expect(await collectViolations(page, await openPhone(), [findAnimations])).toEqual([]);
});

test('cards animate when motion is not reduced', async ({ page, openPhone }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await recordAnimations(page);
  await openPhone({ files: {} });
  await expect.poll(() => findAnimations(page)).not.toEqual([]);
});
