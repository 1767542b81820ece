// These functions run in the page, so each is self-contained.

/** Returns the accessibility and layout faults of the screen on top, as sentences. */
export function listScreenFaults() {
  const MIN_TARGET_PX = 47.5;
  const RAW_VALUE =
    /[0-9a-f]{8}-[0-9a-f]{4}-|\b(undefined|null|NaN)\b|\{\{|\[object|\d{4}-\d\d-\d\dT|\b[a-z]+_[a-z_]+\b|\b[a-z]+\.[a-z]+[A-Z]\w+/;
  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const isShown = element => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const getName = element =>
    (element.ariaLabel || element.innerText || '').replace(/[\ue000-\uf8ff]/g, '').trim();
  const isInHorizontalScroller = element =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement));
  /** Lists the Latin words that span two lines. A word of over 16 letters is free to break. */
  const listBrokenWords = element =>
    [...element.childNodes]
      .filter(node => node.nodeType === Node.TEXT_NODE)
      .flatMap(node =>
        [...node.data.matchAll(/\p{Script=Latin}+/gu)].filter(({ 0: word, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          const lineTops = new Set([...range.getClientRects()].map(rect => rect.top));
          return word.length <= 16 && lineTops.size > 1;
        }),
      );
  const faults = [];

  const controls = root.querySelectorAll('button, input, textarea, select, [tabindex="0"]');
  for (const control of [...controls].filter(isShown)) {
    const { width, height } = control.getBoundingClientRect();
    const name = getName(control);
    if (!name) {
      faults.push(`A control has no name: ${control.outerHTML.slice(0, 120)}`);
    }
    if (control.tagName === 'DIV' && !control.role) {
      faults.push(`"${name}" has no role`);
    }
    if (Math.min(width, height) < MIN_TARGET_PX) {
      faults.push(`"${name}" is ${Math.round(width)} x ${Math.round(height)}, under 48`);
    }
  }
  for (const element of [...root.querySelectorAll('[dir=auto]')].filter(isShown)) {
    const { left, right } = element.getBoundingClientRect();
    if (RAW_VALUE.test(element.textContent)) {
      faults.push(`"${element.textContent}" shows a raw value`);
    }
    for (const [word] of listBrokenWords(element)) {
      faults.push(`"${word}" breaks across two lines`);
    }
    if ((left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(element)) {
      faults.push(`"${element.textContent}" extends past the screen`);
    }
  }
  return faults;
}
