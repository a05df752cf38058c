import { createI18n, LANGUAGES } from '@/i18n';
import { ANIMATION_IDS } from '@/lib/robot/animations';
import { createTemplatePoses } from '@/lib/slots/actionTemplates';
import { countCodePoints, MAX_NAME_LENGTH } from '@/lib/slots/buttons';

import { loadOfflineStores } from '../../../test/fixtures/authoringStores';
import { createPoses } from '../../../test/fixtures/buttons';

jest.useFakeTimers();

async function loadDraft(changes = {}) {
  const stores = await loadOfflineStores();
  const { getDraft, updateDraft } = stores.actionEditor.getState();
  const { applyTemplate, applyAnimation } = stores.poseEditor.getState();
  updateDraft(changes);
  return { ...stores, getDraft, applyTemplate, applyAnimation };
}

test.each([
  ['names an empty action', {}, 'Bow'],
  ['replaces the name of another template', { name: 'Wave' }, 'Bow'],
  ['keeps a typed name', { name: 'Thanks' }, 'Thanks'],
  ['keeps a name that follows the text', { speechText: 'Thank you' }, ''],
])('a template %s', async (_, changes, expectedName) => {
  const { getDraft, applyTemplate } = await loadDraft(changes);

  await applyTemplate('bow');

  expect(getDraft().name).toBe(expectedName);
});

test('a template replaces another without a prompt', async () => {
  const { getDraft, applyTemplate } = await loadDraft();
  await applyTemplate('wave');

  await applyTemplate('nod');

  expect(getDraft()).toMatchObject({ poses: createTemplatePoses('nod'), excludesHead: false });
});

test('a cancelled prompt keeps the author’s poses', async () => {
  const { getDraft, applyTemplate, answerDialog } = await loadDraft({ poses: createPoses(2) });

  await answerDialog(applyTemplate('bow'), undefined);

  expect(getDraft().poses).toEqual(createPoses(2));
});

test('an animation keeps the author’s poses', async () => {
  const { getDraft, applyAnimation } = await loadDraft({ poses: createPoses(2) });

  applyAnimation('Hey_1');

  expect(getDraft()).toMatchObject({ animationId: 'Hey_1', poses: createPoses(2) });
});

test.each(LANGUAGES)('every animation name fits a button in %s', (language) => {
  const t = createI18n().getFixedT(language);
  const names = ANIMATION_IDS.map((id) => t(`authoring.animations.names.${id}`));

  expect(names.filter((name) => countCodePoints(name) > MAX_NAME_LENGTH)).toEqual([]);
});
