import type { Page } from 'playwright-core';

/** A string, because tsx adds helpers to named functions that do not exist in the page. */
const LIST_LAYOUT_PROBLEMS = String.raw`(() => {
  const TOLERANCE_PX = 2;
  const ADDRESS_OR_HASH = /@|[0-9a-f]{64}/;
  const WORD = /[\p{L}\p{N}]+/gu;
  const root = [...document.querySelectorAll('#root, [aria-modal]')].at(-1);

  function isClipped(rect, element) {
    const { display, overflowX, overflowY } = getComputedStyle(element);
    if (display === 'contents') return isClipped(rect, element.parentElement);
    if (overflowX === 'auto' || overflowX === 'scroll') return false;
    const box = element.getBoundingClientRect();
    const isOutsideX = rect.left < box.left - TOLERANCE_PX || rect.right > box.right + TOLERANCE_PX;
    const isOutsideY = rect.bottom > box.bottom + rect.height / 4;
    if (isOutsideX || (isOutsideY && overflowY !== 'auto')) return true;
    return element !== root && overflowY !== 'auto' && isClipped(rect, element.parentElement);
  }

  function findProblem(node) {
    const element = node.parentElement.closest('[dir]');
    const { textOverflow, webkitLineClamp } = getComputedStyle(element);
    if (textOverflow === 'ellipsis' || webkitLineClamp !== 'none') {
      const isTruncated =
        element.scrollWidth > element.clientWidth ||
        element.scrollHeight > element.clientHeight + 2 * TOLERANCE_PX;
      if (isTruncated) return 'truncated';
    }
    const range = document.createRange();
    for (const { 0: word, index } of node.data.matchAll(WORD)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const rects = [...range.getClientRects()].filter((rect) => rect.width > 0);
      const isSplit = rects.some((rect) => rect.top > rects[0].top + TOLERANCE_PX);
      if (isSplit && !ADDRESS_OR_HASH.test(node.data)) return 'split word';
      if (rects.some((rect) => isClipped(rect, element))) return 'overflowing';
    }
  }

  const problems = new Set();
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (node.parentElement.closest('svg, textarea')) continue;
    if (!node.parentElement.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;
    const kind = findProblem(node);
    if (kind) problems.add(kind + ': ' + node.data.slice(0, 60));
  }
  return [...problems];
})()`;

/** Returns a line for each text that is truncated, split inside a word or outside its parents. */
export function listLayoutProblems(page: Page): Promise<string[]> {
  return page.evaluate(LIST_LAYOUT_PROBLEMS);
}
