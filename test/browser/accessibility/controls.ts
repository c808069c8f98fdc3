import { AxeBuilder } from '@axe-core/playwright';

const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR =
  'button, input, [role=slider], [tabindex="0"][role]:not([role=none], [role=presentation])';

export async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

const listVisibleControls = (page) =>
  page.locator(CONTROL_SELECTOR).evaluateAll((controls) =>
    controls
      .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
      .map((control) => {
        const { width, height } = control.getBoundingClientRect();
        const label = control.ariaLabel ?? control.textContent;
        return { label, width, height, html: control.outerHTML };
      }),
  );

/** An icon glyph is text too, so a label must contain a letter or a digit. */
export const findUnlabelledControls = async (page) =>
  (await listVisibleControls(page))
    .filter(({ label }) => !/[\p{L}\d]/u.test(label))
    .map(({ html }) => `no label: ${html}`);

export const findSmallControls = async (page) =>
  (await listVisibleControls(page))
    .filter(({ width, height }) => Math.round(Math.min(width, height)) < MIN_TARGET_SIZE)
    .map(({ label, width, height }) => `"${label}" is ${width} × ${height} dp`);
