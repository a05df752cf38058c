import { createI18n, LANGUAGES } from '@/i18n';
import { STAND_POSTURE } from '@/lib/joints/postures';

import { createTemplateButtons } from './actionTemplates';
import { createActionTimeline } from './actionTimeline';
import { actionButtonSchema } from './buttonSchemas';

function createButtons(language = 'en') {
  const t = createI18n().getFixedT(language);
  return createTemplateButtons((templateId) => t(`authoring.templates.names.${templateId}`));
}

test.each(LANGUAGES)('the templates are valid action buttons in %s', (language) => {
  const buttons = createButtons(language);

  expect(buttons.map((button) => actionButtonSchema.parse(button))).toMatchObject(buttons);
});

describe.each(createButtons())('$name', (button) => {
  test('ends standing', () => {
    expect(button.poses.at(-1).angles).toEqual(STAND_POSTURE);
  });

  test('is changed by neither the coupled joint limits nor the velocity limits', () => {
    expect(createActionTimeline(button).motion.poses).toEqual(button.poses);
  });
});
