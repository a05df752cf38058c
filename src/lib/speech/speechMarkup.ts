export const VOICE_RESET_TAG = '\\rst\\';

/** `pau` is in milliseconds, and the voice settings are in percent. */
const TAG_RANGES = new Map([
  ['pau', { min: 0, max: 10_000 }],
  ['rspd', { min: 50, max: 400 }],
  ['vct', { min: 50, max: 200 }],
  ['vol', { min: 0, max: 100 }],
]);

/** Source code doubles the backslash, and a Japanese keyboard types it as a yen sign. */
const TAG_DELIMITER = /\\\\|[\\¥￥]/.source;
/** Quoted text, or printable ASCII other than a space or a backslash. */
const VALUE = /"[^"\\]*"|[!-[\]-~]*/.source;
const PARENTHESIZED_ARGUMENTS = /\((?:[^()]|\((?:[^()]|\([^()]*\))*\))*\)/.source;

/** Captures the delimiter, the name and the value. */
const TAG = `(${TAG_DELIMITER})([a-z]+)(?: *= *(${VALUE}))?\\1`;
const UNCLOSED_TAG = `(?:${TAG_DELIMITER})[a-z]+=(?:${VALUE})`;
const INSTRUCTION = `\\^[a-z]{3,}(?: *${PARENTHESIZED_ARGUMENTS}|\\((?:${VALUE}))`;
const EVENT = `\\$[a-z_][\\w/.-]* *= *(?:${VALUE})`;
const MARKUP_PATTERN = new RegExp([TAG, UNCLOSED_TAG, INSTRUCTION, EVENT].join('|'), 'gi');

/** The caret of `3^2` starts no instruction. `<` and `>` break the Japanese engine. */
const SYNTAX_CHARACTER_PATTERN = /[\\<>\p{Cc}]|\^(?!\d)/gu;
/** Matches every `$` that could start `$name=value`, but not that of `$5` or `$5 = 750 yen`. */
const EVENT_PREFIX_PATTERN = /\$(?=[^\s=]*=|\D[^=]*=)/g;

interface ParsedSpeech {
  /** Consecutive words are one segment, without surrounding whitespace. */
  segments: { type: 'words' | 'voiceTag'; text: string }[];
  droppedMarkup: string[];
}

/**
 * Returns `text` as NAOqi may receive it: with its valid voice tags and no other markup. NAOqi
 * executes markup and has no escape syntax. Voice settings are reset at the end.
 */
export function sanitizeSpeechText(text: string): string {
  const segmentTexts = parseSpeech(text).segments.map((segment) => segment.text);
  const needsReset = hasVoiceSetting(text) && segmentTexts.at(-1) !== VOICE_RESET_TAG;
  return (needsReset ? [...segmentTexts, VOICE_RESET_TAG] : segmentTexts).join(' ');
}

/** Returns the tags and instructions that `sanitizeSpeechText` drops, as written and once each. */
export function findDroppedMarkup(text: string): string[] {
  return [...new Set(parseSpeech(text).droppedMarkup)];
}

/** Returns the words of `text` without any tag or instruction. */
export function getSpokenText(text: string): string {
  return getSegmentTexts(text, 'words').join(' ');
}

/** Returns the sum of the valid `pau` tags in `text`. */
export function getPauseDurationMs(text: string): number {
  return getSegmentTexts(text, 'voiceTag')
    .filter(isPauseTag)
    .reduce((totalMs, tag) => totalMs + Number(tag.replace(/\D/g, '')), 0);
}

/** Whether `text` changes the speed, pitch or volume of the voice. */
export function hasVoiceSetting(text: string): boolean {
  return getSegmentTexts(text, 'voiceTag').some(
    (tag) => tag !== VOICE_RESET_TAG && !isPauseTag(tag),
  );
}

/** Returns the UTF-16 range of each tag and instruction in `text`. */
export function findMarkupRanges(text: string): { startIndex: number; endIndex: number }[] {
  return [...text.matchAll(MARKUP_PATTERN)].map((match) => ({
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  }));
}

/** Returns the tags of the speed, pitch and volume that are in effect at the end of `text`. */
export function getFinalVoiceTags(text: string): string[] {
  const tagsByName = new Map<string, string>();
  for (const tag of getSegmentTexts(text, 'voiceTag')) {
    if (tag === VOICE_RESET_TAG) tagsByName.clear();
    else if (!isPauseTag(tag)) tagsByName.set(tag.replace(/\d/g, ''), tag);
  }
  return [...tagsByName.values()];
}

function isPauseTag(tag: string): boolean {
  return tag.startsWith('\\pau=');
}

function getSegmentTexts(text: string, type: 'words' | 'voiceTag'): string[] {
  const { segments } = parseSpeech(text);
  return segments.filter((segment) => segment.type === type).map((segment) => segment.text);
}

function parseSpeech(text: string): ParsedSpeech {
  const parsedSpeech: ParsedSpeech = { segments: [], droppedMarkup: [] };
  const fragments: string[] = [];
  let fragmentStartIndex = 0;

  // The fragments are joined first, because dropped markup can separate the halves of other markup.
  function flushFragments(): void {
    const words = removeSyntaxCharacters(fragments.splice(0).join(' '));
    if (words !== '') parsedSpeech.segments.push({ type: 'words', text: words });
  }

  for (const match of text.matchAll(MARKUP_PATTERN)) {
    const [markup, , tagName, tagValue] = match;
    fragments.push(text.slice(fragmentStartIndex, match.index));
    fragmentStartIndex = match.index + markup.length;

    const voiceTag = tagName && formatVoiceTag(tagName.toLowerCase(), tagValue);
    if (voiceTag) {
      flushFragments();
      parsedSpeech.segments.push({ type: 'voiceTag', text: voiceTag });
    } else {
      parsedSpeech.droppedMarkup.push(markup);
    }
  }
  fragments.push(text.slice(fragmentStartIndex));
  flushFragments();
  return parsedSpeech;
}

/** Returns undefined unless `name` is a supported tag and `value` is in its range. */
function formatVoiceTag(name: string, value = ''): string | undefined {
  if (name === 'rst' && value === '') return VOICE_RESET_TAG;
  const range = TAG_RANGES.get(name);
  if (!range || !/^\d+$/.test(value)) return undefined;
  const number = Number(value);
  return number >= range.min && number <= range.max ? `\\${name}=${number}\\` : undefined;
}

function removeSyntaxCharacters(text: string): string {
  return text
    .replace(SYNTAX_CHARACTER_PATTERN, ' ')
    .replace(EVENT_PREFIX_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}
