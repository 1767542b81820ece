/**
 * Runs in the page before the app, and scales text as the phone's font size setting and
 * `ThemedText` do. It follows each change of the page, so the app measures the scaled layout.
 */
export function installTextScale(scale) {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`[data-is-scaled] {
    font-size: var(--font-size) !important;
    line-height: var(--line-height) !important;
  }`);
  document.adoptedStyleSheets = [sheet];

  /** Icons and decorative text keep their size. A select's value is hidden, but not decorative. */
  function isScalable(element) {
    const hiddenAncestor = element.closest('[aria-hidden=true]');
    return !hiddenAncestor || hiddenAncestor.parentElement.querySelector(':scope > select');
  }

  function scaleText() {
    sheet.disabled = true;
    const texts = [...document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea')]
      .filter(isScalable)
      .map(element => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
      });
    for (const { element, fontSize, lineHeight } of texts) {
      const factor = Math.min(scale, fontSize >= 20 ? 1.5 : 2);
      element.dataset.isScaled = 'true';
      element.style.setProperty('--font-size', `${fontSize * factor}px`);
      element.style.setProperty(
        '--line-height',
        lineHeight ? `${lineHeight * factor}px` : 'normal',
      );
    }
    sheet.disabled = false;
  }

  new MutationObserver(scaleText).observe(document, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['class', 'aria-hidden'],
  });
}
