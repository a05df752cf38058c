/** `\tag=value\` and `^call(...)` are commands, and `<` or `>` breaks the Japanese engine. */
const MARKUP_CHARACTER_PATTERN = /[\\^<>\p{Cc}]/gu;

/** Matches the `$` of `$name=value` and `$name = value`, which raise events, but not of `$5`. */
const EVENT_PREFIX_PATTERN = /\$(?=\S*=|[^\s\d]\S*\s+=)/g;

/** Replaces markup in `text` with spaces. NAOqi executes markup and has no escape syntax. */
export function sanitizeSpeechText(text: string): string {
  return text.replace(MARKUP_CHARACTER_PATTERN, ' ').replace(EVENT_PREFIX_PATTERN, ' ');
}
