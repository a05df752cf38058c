import { en } from './en';
import { createI18n, selectLanguage } from './index';
import { ja } from './ja';

/** Replaces each text with the sorted list of its placeholders. */
function extractPlaceholders(texts) {
  if (typeof texts === 'string') return (texts.match(/{{\w+}}/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(texts).map(([key, value]) => [key, extractPlaceholders(value)]),
  );
}

test('each Japanese text has the placeholders of its English text', () => {
  expect(extractPlaceholders(ja)).toEqual(extractPlaceholders(en));
});

test.each([
  [['ja', 'en'], 'ja'],
  [['ko', 'ja'], 'ja'],
  [['fr'], 'en'],
])('the phone languages %j select %s', (languageCodes, expectedLanguage) => {
  expect(selectLanguage(languageCodes)).toBe(expectedLanguage);
});

test.each(['<b>&"', '{{slot}}', '$t(say.open)', "$& $'"])(
  'the name %s is inserted as text',
  (name) => {
    expect(createI18n().t('remote.slotLabel.speech', { slot: 1, name })).toBe(`Speech 1: ${name}`);
  },
);
