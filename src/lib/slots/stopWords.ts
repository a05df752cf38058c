/** These can end a name, as in "Thank you" and "Follow me". */
export const OBJECT_PRONOUNS = new Set(['me', 'you', 'us', 'it']);

/** English words that say little about a line. Every word of another language is a keyword. */
export const STOP_WORDS = new Set([
  ...OBJECT_PRONOUNS,
  ...[
    'a an the this that these those some any all my your our their its',
    "i we they here there what i'm i'll we're you're it's that's there's what's let's",
    'about at by for from in into of on to with and as but if or so than',
    'am is are was were be do does did has have can could may will would shall should',
    'please let like get take need want',
  ].flatMap((line) => line.split(' ')),
]);
