import { TEMPLATE_IDS, TEMPLATE_MOTIONS, type TemplateId } from '@/lib/joints/templateMotions';

import type { ActionButton, Pose } from './buttons';

export function createTemplatePoses(templateId: TemplateId): Pose[] {
  return TEMPLATE_MOTIONS[templateId].keyframes.map(([angles, durationSec], index) => ({
    id: `pose-${index + 1}`,
    order: index + 1,
    durationSec,
    angles,
  }));
}

/** Returns the ten templates as the buttons of slots 1 to 10. */
export function createTemplateButtons(getName: (templateId: TemplateId) => string): ActionButton[] {
  return TEMPLATE_IDS.map((templateId, index) => ({
    slot: index + 1,
    name: getName(templateId),
    speechText: '',
    delaySec: 0,
    moveWhileSpeaking: false,
    excludesHead: TEMPLATE_MOTIONS[templateId].excludesHead,
    poses: createTemplatePoses(templateId),
    updatedAt: new Date().toISOString(),
  }));
}
