// Runs in the page. Playwright injects this file as a script, so it has no imports.

const MIN_TARGET_PX = 44;
const MIN_FONT_SIZE_PX = 12;
const TOLERANCE_PX = 1;
/** Only an utterance of the maximum length may scroll in its field or end in an ellipsis. */
const MIN_CLIPPABLE_LENGTH = 200;
const WORD_PATTERN = /[\p{Script=Latin}\d]+/gu;
const CONTROL_SELECTOR = [
  'input',
  'textarea',
  ...['button', 'link', 'radio', 'slider', 'switch', 'tab'].map((role) => `[role=${role}]`),
].join();

function intersectRects(first, second) {
  const left = Math.max(first.left, second.left);
  const top = Math.max(first.top, second.top);
  const width = Math.min(first.right, second.right) - left;
  const height = Math.min(first.bottom, second.bottom) - top;
  return Math.min(width, height) > TOLERANCE_PX ? new DOMRect(left, top, width, height) : undefined;
}

function containsHorizontally(outer, inner) {
  return inner.left >= outer.left - TOLERANCE_PX && inner.right <= outer.right + TOLERANCE_PX;
}

function containsVertically(outer, inner) {
  return inner.top >= outer.top - TOLERANCE_PX && inner.bottom <= outer.bottom + TOLERANCE_PX;
}

/** Returns the em box of each line. The font's own line box is taller than its glyphs. */
function getLineRects(element, fontSizePx) {
  const range = document.createRange();
  range.selectNodeContents(element);
  const box = element.getBoundingClientRect();
  // A space at a line break extends past the element without overflowing it.
  const maxRight = element.scrollWidth > element.clientWidth + TOLERANCE_PX ? Infinity : box.right;
  return [...range.getClientRects()].map(({ left, right, top, height }) => {
    const emTop = top + (height - fontSizePx) / 2;
    return new DOMRect(left, emTop, Math.min(right, maxRight) - left, fontSizePx);
  });
}

function getControlItems(element) {
  const name = `control "${element.ariaLabel ?? element.textContent}"`;
  return element.matches(CONTROL_SELECTOR)
    ? [{ element, name, rect: element.getBoundingClientRect() }]
    : [];
}

function getTextLineItems(element) {
  const hasText = [...element.childNodes].some((node) => node.nodeValue?.trim());
  if (!hasText || element.textContent.length >= MIN_CLIPPABLE_LENGTH) {
    return [];
  }
  const name = `text "${element.textContent}"`;
  const fontSizePx = parseFloat(getComputedStyle(element).fontSize);
  return getLineRects(element, fontSizePx).map((rect) => ({ element, name, rect, fontSizePx }));
}

function collectItems() {
  return [...document.body.querySelectorAll('*')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .flatMap((element) => [...getControlItems(element), ...getTextLineItems(element)]);
}

function findSizeDefect({ element, rect, fontSizePx }) {
  if (fontSizePx !== undefined) {
    return fontSizePx < MIN_FONT_SIZE_PX ? `has font size ${fontSizePx}` : undefined;
  }
  const [width, height] = [rect.width, rect.height].map(Math.round);
  if (Math.min(width, height) < MIN_TARGET_PX) {
    return `measures ${width}x${height}`;
  }
  const isValueClipped =
    element.matches('input') &&
    element.value.length < MIN_CLIPPABLE_LENGTH &&
    element.scrollWidth > element.clientWidth;
  return isValueClipped ? 'clips its value' : undefined;
}

/** Japanese may break between any two characters, so only Latin words and numbers are checked. */
function findBrokenWordDefect({ element, fontSizePx }) {
  if (fontSizePx === undefined) {
    return undefined;
  }
  const range = document.createRange();
  for (const node of element.childNodes) {
    for (const { 0: word, index } of node.nodeValue?.matchAll(WORD_PATTERN) ?? []) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) {
        return `breaks inside the word "${word}"`;
      }
    }
  }
  return undefined;
}

function hasVisibleBounds(element, style) {
  return (
    style.overflow !== 'visible' ||
    style.backgroundColor !== 'rgba(0, 0, 0, 0)' ||
    element.matches(CONTROL_SELECTOR)
  );
}

/** Returns the part of the item that is scrolled into view, or the boundary that it crosses. */
function checkBounds({ element, rect }, safeArea) {
  let visibleRect = rect;
  for (let ancestor = element; ancestor !== document.body; ancestor = ancestor.parentElement) {
    const style = getComputedStyle(ancestor);
    if (!hasVisibleBounds(ancestor, style)) {
      continue;
    }
    const bounds = ancestor.getBoundingClientRect();
    const fitsHorizontally =
      style.overflowX === 'auto' || containsHorizontally(bounds, visibleRect);
    const fitsVertically = style.overflowY === 'auto' || containsVertically(bounds, visibleRect);
    if (!fitsHorizontally || !fitsVertically) {
      return { defect: 'is clipped or overflows its container' };
    }
    visibleRect = intersectRects(visibleRect, bounds);
    if (!visibleRect) {
      return {};
    }
  }
  const isInSafeArea =
    containsHorizontally(safeArea, visibleRect) && containsVertically(safeArea, visibleRect);
  return isInSafeArea ? { visibleRect } : { defect: 'is outside the safe area' };
}

/** The starter prompt lies over Remote's empty slots by design. */
function isInStarterPrompt(element) {
  return element.closest('[data-testid=starter-prompt]') !== null;
}

function findOverlaps(items) {
  const visibleItems = items.filter((item) => item.visibleRect && !isInStarterPrompt(item.element));
  return visibleItems.flatMap((first, index) =>
    visibleItems
      .slice(index + 1)
      .filter((second) => !first.element.contains(second.element))
      .filter((second) => intersectRects(first.visibleRect, second.visibleRect))
      .map((second) => `${first.name} overlaps ${second.name}`),
  );
}

globalThis.findLayoutDefects = function findLayoutDefects({ left, right, top, bottom }) {
  const safeArea = new DOMRect(left, top, innerWidth - left - right, innerHeight - top - bottom);
  const items = collectItems().map((item) => ({ ...item, ...checkBounds(item, safeArea) }));
  if (items.length === 0) {
    return ['the page is empty'];
  }
  const itemDefects = items.flatMap((item) =>
    [findSizeDefect(item), findBrokenWordDefect(item), item.defect]
      .filter(Boolean)
      .map((defect) => `${item.name} ${defect}`),
  );
  return [...new Set([...itemDefects, ...findOverlaps(items)])];
};
