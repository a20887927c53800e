/**
 * Returns a message for each unfinished text, overflowing text and inaccessible control of the page.
 * It runs in the browser, so it cannot refer to anything outside its own body.
 */
export function listPageDefects() {
  const RAW_TEXT_PATTERN = /undefined|NaN|\bnull\b|\{\{|\[object |Invalid Date|Error\b|status code/;
  const TRANSLATION_KEY_PATTERN = /^(\w+:)?[a-z]+([A-Z][a-z]{2,}|\.[a-zA-Z]\w+|_[a-z]+)+$/;
  // Longer words are addresses and credentials, which may break anywhere.
  const WORD_PATTERN = /(?<=^| )[^ \n/–-]{2,20}(?= |$)/g;
  const MIN_TARGET_SIZE = 44;
  const STATE_ATTRIBUTES = {
    checkbox: 'aria-checked',
    radio: 'aria-checked',
    switch: 'aria-checked',
    tab: 'aria-selected',
  };

  const defects = new Set();
  const listElements = (selector) => [...document.querySelectorAll(selector)].filter((node) => node.checkVisibility());

  function checkText(text) {
    if (RAW_TEXT_PATTERN.test(text) || TRANSLATION_KEY_PATTERN.test(text)) defects.add(`raw text: ${text}`);
  }

  function findSurface(element) {
    const isTransparent = getComputedStyle(element).backgroundColor === 'rgba(0, 0, 0, 0)';
    return isTransparent && element.parentElement ? findSurface(element.parentElement) : element;
  }

  function checkTextLayout(textNode) {
    if (getComputedStyle(textNode.parentElement).textOverflow === 'ellipsis') return;
    const surface = findSurface(textNode.parentElement).getBoundingClientRect();
    const range = document.createRange();
    for (const { 0: word, index } of textNode.data.matchAll(WORD_PATTERN)) {
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      const { left, right } = range.getBoundingClientRect();
      if (left < Math.max(0, surface.left) || right > Math.min(innerWidth, surface.right))
        defects.add(`horizontal overflow: ${textNode.data}`);
      if (range.getClientRects().length > 1) defects.add(`line break inside a word: ${word}`);
    }
  }

  function checkControl(control) {
    const role = control.role ?? control.localName;
    const name = control.ariaLabel ?? control.innerText.replace(/\p{Private_Use}/gu, '').trim();
    const { width, height } = control.getBoundingClientRect();
    // A chart's bars divide its width.
    const isChartBar = control.matches('[data-testid=chart-plot] > *');
    if (role === 'div') defects.add(`control without a role: ${name}`);
    if (!name) defects.add(`${role} without a label`);
    if (role in STATE_ATTRIBUTES && !control.hasAttribute(STATE_ATTRIBUTES[role]))
      defects.add(`${role} without a state: ${name}`);
    if (Math.round(isChartBar ? height : Math.min(width, height)) < MIN_TARGET_SIZE)
      defects.add(`target of ${width}x${height}: ${name}`);
  }

  for (const element of listElements('body *')) {
    if (element.ariaLabel) checkText(element.ariaLabel);
    for (const textNode of [...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE)) {
      checkText(textNode.data);
      checkTextLayout(textNode);
    }
  }
  listElements('button, input, [tabindex="0"]:not([role=none], [role=presentation])').forEach(checkControl);
  return [...defects];
}
