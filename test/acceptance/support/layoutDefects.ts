import { TOLERANCE } from './yogaLayout';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['adjustable', 'button', 'checkbox', 'radio', 'switch', 'tab'];

function getRole({ props }) {
  return props.role ?? props.accessibilityRole;
}

function isControl(box) {
  return box.type === 'TextInput' || CONTROL_ROLES.includes(getRole(box));
}

function isText(box) {
  return box.type === 'Text' && box.text.trim() !== '';
}

function getAncestors({ parent }) {
  return parent ? [parent, ...getAncestors(parent)] : [];
}

function isHidden(box) {
  return [box, ...getAncestors(box)].some(({ props }) => props['aria-hidden']);
}

function getName(box) {
  const label = box.props['aria-label'] ?? box.props.accessibilityLabel ?? box.text;
  return `${isControl(box) ? 'control' : 'text'} "${label}"`;
}

function intersectRects(first, second) {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return { x, y, width, height };
}

/** A scroll view's content may exceed its height, but nothing may leave a control or a panel. */
function isClipped(box) {
  let canScrollIntoView = false;
  return getAncestors(box).some((ancestor) => {
    const isScrollView = ancestor.type === 'RCTScrollView';
    const isScrollContent = ancestor.parent?.type === 'RCTScrollView';
    canScrollIntoView ||= isScrollView && ancestor.rect.height >= MIN_TARGET_SIZE;
    if (
      !isScrollView &&
      !isScrollContent &&
      !isControl(ancestor) &&
      !ancestor.style.backgroundColor
    )
      return false;
    const { width, height } = intersectRects(box.rect, ancestor.rect);
    return (
      width < box.rect.width - TOLERANCE ||
      (!canScrollIntoView && height < box.rect.height - TOLERANCE)
    );
  });
}

function findBoxDefect(box) {
  const { width, height } = box.rect;
  if (Math.min(width, height) < (isControl(box) ? MIN_TARGET_SIZE - TOLERANCE : TOLERANCE)) {
    return `measures ${Math.round(width)}x${Math.round(height)}`;
  }
  if (isText(box) && box.measureText(width).height > height + TOLERANCE) return 'loses a line';
  return isClipped(box) ? 'is clipped' : undefined;
}

/** Returns the part of `box` that is in view before any scrolling. */
export function getVisibleRect(box) {
  return getAncestors(box)
    .filter(({ type }) => type === 'RCTScrollView')
    .reduce((rect, scrollView) => intersectRects(rect, scrollView.rect), box.rect);
}

/** The starter prompt lies over Remote's empty slots by design. */
function isInStarterPrompt(box) {
  return getAncestors(box).some(({ props }) => props.testID === 'starter-prompt');
}

function isOverlapping(first, second) {
  if (isInStarterPrompt(first) !== isInStarterPrompt(second)) return false;
  const { width, height } = intersectRects(getVisibleRect(first), getVisibleRect(second));
  return Math.min(width, height) > TOLERANCE && !getAncestors(second).includes(first);
}

/** Describes each text, image and control that a user cannot see whole or cannot touch. */
export function findLayoutDefects(boxes) {
  const items = boxes.filter(
    (box) => (isControl(box) || isText(box) || getRole(box) === 'img') && !isHidden(box),
  );
  return items.flatMap((box, index) => {
    const overlaps = items
      .slice(index + 1)
      .filter((otherBox) => isOverlapping(box, otherBox))
      .map((otherBox) => `overlaps ${getName(otherBox)}`);
    return [findBoxDefect(box), ...overlaps]
      .filter(Boolean)
      .map((defect) => `${getName(box)} ${defect}`);
  });
}
