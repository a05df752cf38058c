import { getButtonText, MAX_NAME_LENGTH, type SlotButton } from './buttons';

/**
 * Version 1 named an unnamed button with the first 12 characters of its text, and did not record
 * that. A name that ends inside a word was not typed, so it becomes automatic. It is not rewritten.
 */
export function upgradeVersion1Button<Button extends SlotButton>(button: Button): Button {
  const codePoints = [...getButtonText(button).trim().replace(/\s+/g, ' ')];
  const isTextPrefix = button.name === codePoints.slice(0, MAX_NAME_LENGTH).join('');
  const boundaryText = codePoints.slice(MAX_NAME_LENGTH - 1, MAX_NAME_LENGTH + 1).join('');
  const endsInsideWord = /^[\p{L}\p{N}]{2}$/u.test(boundaryText);
  return isTextPrefix && endsInsideWord ? { ...button, hasAutomaticName: true } : button;
}
