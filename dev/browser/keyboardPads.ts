const PAD_KEY = ' ';

function getVisiblePads(): Element[] {
  return [...document.querySelectorAll('[data-testid^=drive-pad]')].filter((pad) =>
    pad.checkVisibility(),
  );
}

/** In a browser, gesture-handler treats Space on a view as a touch. */
function dispatchToPads(type: 'keydown' | 'keyup'): void {
  getVisiblePads().forEach((pad) => pad.dispatchEvent(new KeyboardEvent(type, { key: PAD_KEY })));
}

function handleKeyDown(event: KeyboardEvent): void {
  if (!event.isTrusted || event.key !== PAD_KEY || getVisiblePads().length === 0) {
    return;
  }
  // Space would also press the focused button.
  event.preventDefault();
  event.stopPropagation();
  if (!event.repeat) {
    dispatchToPads('keydown');
  }
}

/** Holds both drive pads while Space is down, because a mouse can hold only one. */
export function enableKeyboardPads(): void {
  window.addEventListener('keydown', handleKeyDown, { capture: true });
  // A window without focus receives no keyup.
  window.addEventListener('blur', () => dispatchToPads('keyup'));
}
