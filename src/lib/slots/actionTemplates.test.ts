import { createI18n, LANGUAGES } from '@/i18n';
import { JOINT_NAMES } from '@/lib/joints/jointLimits';
import { STAND_POSTURE } from '@/lib/joints/postures';

import { createTemplateButtons } from './actionTemplates';
import { actionButtonSchema } from './buttonSchemas';

const MAX_VELOCITY_DEG_PER_SEC = 210;
const MAX_HIP_VELOCITIES_DEG_PER_SEC = { HipRoll: 65, HipPitch: 84 };

function createButtons(language = 'en') {
  const t = createI18n().getFixedT(language);
  return createTemplateButtons((templateId) => t(`authoring.templates.names.${templateId}`));
}

test.each(LANGUAGES)('the templates are valid action buttons in %s', (language) => {
  const buttons = createButtons(language);

  expect(buttons.map((button) => actionButtonSchema.parse(button))).toMatchObject(buttons);
});

describe.each(createButtons())('$name', ({ poses }) => {
  test('ends standing', () => {
    expect(poses.at(-1).angles).toEqual(STAND_POSTURE);
  });

  test('stays under the velocity limits when it starts standing', () => {
    const fastJoints = poses.flatMap(({ angles, durationSec }, index) => {
      const startAngles = poses[index - 1]?.angles ?? STAND_POSTURE;
      return JOINT_NAMES.filter(
        (name) =>
          Math.abs(angles[name] - startAngles[name]) / durationSec >
          (MAX_HIP_VELOCITIES_DEG_PER_SEC[name] ?? MAX_VELOCITY_DEG_PER_SEC),
      );
    });

    expect(fastJoints).toEqual([]);
  });
});
