/** Runs in the browser. */
function observeAnimations() {
  window.animatedElements = new Set();

  function recordTarget({ target }) {
    const belongsToApp = target.matches('[class^=css-], svg *');
    if (belongsToApp) window.animatedElements.add(`animated: ${target.outerHTML.slice(0, 200)}`);
  }

  // Only fractional opacity counts: FlashList switches from 0 to 1 after its first layout.
  const getAnimatedValues = (style) =>
    style?.match(/(opacity: 0\.|transform|stroke-dashoffset)[^;]+/g)?.join();

  function isAnimationFrame({ target, oldValue }) {
    const previousValues = getAnimatedValues(oldValue);
    return previousValues && previousValues !== getAnimatedValues(target.getAttribute('style'));
  }

  addEventListener('animationstart', recordTarget, true);
  addEventListener('transitionstart', recordTarget, true);
  const observer = new MutationObserver((mutations) =>
    mutations.filter(isAnimationFrame).forEach(recordTarget),
  );
  observer.observe(document, {
    subtree: true,
    attributeFilter: ['style'],
    attributeOldValue: true,
  });
}

/** Call before the page loads. */
export const recordAnimations = (page) => page.addInitScript(observeAnimations);

/** Returns the elements animated since the previous call. */
export const findAnimations = (page) =>
  page.evaluate(() => {
    const elements = [...window.animatedElements];
    window.animatedElements.clear();
    return elements;
  });
