/* global document, getComputedStyle, innerWidth, NodeFilter, Range, window */
// Runs in the page, as an init script.

const TOLERANCE_PX = 1.5;
/** A longer word, such as a long name or an email address, may have to break. */
const MAX_UNBROKEN_WORD_LENGTH = 13;
const WORD_PATTERN = /[\p{L}\p{M}\d₹]+/gu;
const CONTROL_SELECTOR = 'a, button, input, select, textarea, summary, [role]';

function isShown(element) {
  return (
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !element.closest('[aria-hidden=true], .map-view, svg')
  );
}

function listShownElements(selector) {
  return [...document.querySelectorAll(selector)].filter(isShown);
}

function listShownTextNodes() {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const nodes = [];
  while (walker.nextNode()) nodes.push(walker.currentNode);
  return nodes.filter((node) => node.data.trim() && isShown(node.parentElement));
}

function isScrollable(overflow) {
  return overflow === 'auto' || overflow === 'scroll';
}

/** Whether `rect` crosses the edge of a painted or clipping ancestor, or of the window. */
function isOutsideBox(rect, element) {
  let scrollsVertically = false;
  // A line's own box is taller than its letters, so only its middle has to be inside.
  const middleY = rect.top + rect.height / 2;
  for (let ancestor = element; ancestor !== document.body; ancestor = ancestor.parentElement) {
    const style = getComputedStyle(ancestor);
    const hasEllipsis = style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none';
    if (hasEllipsis || isScrollable(style.overflowX)) return false;
    scrollsVertically ||= isScrollable(style.overflowY);
    if (style.backgroundColor === 'rgba(0, 0, 0, 0)' && style.overflowX === 'visible') continue;

    const box = ancestor.getBoundingClientRect();
    if (rect.left < box.left - TOLERANCE_PX || rect.right > box.right + TOLERANCE_PX) return true;
    if (!scrollsVertically && (middleY < box.top || middleY > box.bottom)) return true;
  }
  return rect.right > innerWidth + TOLERANCE_PX;
}

function findTextFault(node) {
  for (const { 0: word, index } of node.data.matchAll(WORD_PATTERN)) {
    const range = new Range();
    range.setStart(node, index);
    range.setEnd(node, index + word.length);
    if (isOutsideBox(range.getBoundingClientRect(), node.parentElement)) {
      return `text overflows its box: "${node.data}"`;
    }
    const lineCount = new Set([...range.getClientRects()].map(({ top }) => top)).size;
    if (lineCount > 1 && word.length <= MAX_UNBROKEN_WORD_LENGTH) {
      return `a word breaks across lines: "${word}" in "${node.data}"`;
    }
  }
  return null;
}

window.pageChecks = {
  listTextFaults: () => listShownTextNodes().map(findTextFault).filter(Boolean),

  listControlsWithoutRole: () =>
    listShownElements(`[tabindex="0"]:not(${CONTROL_SELECTOR})`).map(
      (element) => `a control has no role: "${element.textContent}"`,
    ),

  /** How much taller the window must be to show the whole of the top layer. */
  getHiddenHeight() {
    const layer = listShownElements('[aria-modal=true], dialog').at(-1) ?? document;
    const scrollViews = [...layer.querySelectorAll('*')].filter(
      (element) =>
        element.scrollHeight > element.clientHeight &&
        isShown(element) &&
        isScrollable(getComputedStyle(element).overflowY),
    );
    return Math.max(
      ...[document.documentElement, ...scrollViews].map(
        ({ scrollHeight, clientHeight }) => scrollHeight - clientHeight,
      ),
    );
  },

  /** Null while the page is blank, loading, animating or drawing a map. Otherwise, a digest of its layout. */
  getSettledState(loadingLabel) {
    const isBusy =
      document.fonts.status === 'loading' ||
      document.getAnimations().some(({ effect }) => effect.getTiming().iterations === 1) ||
      document.querySelector('.map-canvas:has(canvas):not([aria-busy=false])') !== null ||
      listShownElements('[role], h1, h2').length === 0 ||
      listShownElements('[aria-label]:not(button *)').some(
        ({ ariaLabel }) => ariaLabel === loadingLabel,
      );
    return isBusy ? null : `${document.querySelectorAll('*').length} ${this.getHiddenHeight()}`;
  },
};
