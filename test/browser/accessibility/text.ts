import { MAX_TITLE_FONT_SCALE, TYPE } from '../../../theme/type';

/** Runs in the browser. Single-line text may end in an ellipsis, and a file name may wrap anywhere. */
function collectClippedText() {
  function isInHorizontalScroller(element) {
    if (!element) return false;
    return (
      getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement)
    );
  }

  function hasWrappedWord(textNode) {
    const words = [...textNode.data.matchAll(/(?<!\S)[a-z]+(?!\S)/gi)];
    return words.some((match) => {
      const range = new Range();
      range.setStart(textNode, match.index);
      range.setEnd(textNode, match.index + match[0].length);
      return range.getClientRects().length > 1;
    });
  }

  function describeClipping(element) {
    const rect = element.getBoundingClientRect();
    const parentRect = element.parentElement.getBoundingClientRect();
    const isOffscreen = rect.left < 0 || rect.right > innerWidth + 1;
    const isSingleLine = getComputedStyle(element).whiteSpace === 'nowrap';
    if (isOffscreen && !isInHorizontalScroller(element)) return 'overflows the viewport';
    if (rect.right > parentRect.right + 1 || rect.bottom > parentRect.bottom + 1)
      return 'overflows its parent';
    if (element.scrollHeight > element.clientHeight + 4) return 'is truncated';
    if (!isSingleLine && hasWrappedWord(element.firstChild)) return 'wraps inside a word';
    return null;
  }

  const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document;
  return [...root.querySelectorAll('[dir=auto]')]
    .filter((element) => element.firstChild instanceof Text)
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .flatMap((element) => {
      const clipping = describeClipping(element);
      return clipping ? [`"${element.textContent}" ${clipping}`] : [];
    });
}

export const findClippedText = (page) => page.evaluate(collectClippedText);

const buildFontScaleRules = (ancestorSelector, scale) =>
  Object.values(TYPE).map(
    ({ fontSize, lineHeight }) =>
      `${ancestorSelector} [style*="font-size: ${fontSize}px; line-height: ${lineHeight}px"] {
        font-size: ${scale * fontSize}px !important;
        line-height: ${scale * lineHeight}px !important;
      }`,
  );

/** Emulates Android's font scale, which scales text but not icons. Call before the page loads. */
export const emulateFontScale = (page, scale) =>
  page.addInitScript(
    (rules) => {
      const styleSheet = new CSSStyleSheet();
      styleSheet.replaceSync(rules.join(''));
      document.adoptedStyleSheets = [styleSheet];
    },
    [
      ...buildFontScaleRules('', scale),
      ...buildFontScaleRules('[data-testid=title-bar-text]', Math.min(scale, MAX_TITLE_FONT_SCALE)),
    ],
  );
