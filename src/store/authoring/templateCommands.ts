import isEqual from 'fast-deep-equal';
import type { i18n as I18n } from 'i18next';

import { TEMPLATE_IDS, TEMPLATE_MOTIONS, type TemplateId } from '@/lib/joints/templateMotions';
import { ANIMATION_IDS, type AnimationId } from '@/lib/robot/animations';
import { createTemplatePoses } from '@/lib/slots/actionTemplates';
import { isBlank, type Pose } from '@/lib/slots/buttons';

import type { DialogStore } from '../dialogStore';
import type { ActionEditorStore } from './slotEditorStores';

/** Each command puts a ready-made motion into the draft of the open action. */
export interface TemplateCommands {
  /** Asks before it replaces poses that the author made. */
  applyTemplate: (templateId: TemplateId) => Promise<void>;
  /** The poses remain in the draft, and play again if the animation is removed. */
  applyAnimation: (animationId: AnimationId) => void;
}

interface Dependencies {
  actionEditor: ActionEditorStore;
  dialogs: DialogStore;
  i18n: I18n;
}

function hasCustomPoses(poses: Pose[]): boolean {
  return poses.length > 0 && !TEMPLATE_IDS.some((id) => isEqual(poses, createTemplatePoses(id)));
}

export function createTemplateCommands({
  actionEditor,
  dialogs,
  i18n,
}: Dependencies): TemplateCommands {
  const { getDraft, updateDraft } = actionEditor.getState();
  const getTemplateName = (id: TemplateId) => i18n.t(`authoring.templates.names.${id}`);
  const getAnimationName = (id: AnimationId) => i18n.t(`authoring.animations.names.${id}`);

  /** Keeps a name that the author typed, and an automatic one that follows the text. */
  function getDraftName(motionName: string): string {
    const { name, speechText } = getDraft();
    const motionNames = [
      ...TEMPLATE_IDS.map(getTemplateName),
      ...ANIMATION_IDS.map(getAnimationName),
    ];
    const isUnnamed = isBlank(name) && isBlank(speechText);
    return isUnnamed || motionNames.includes(name) ? motionName : name;
  }

  function confirmReplacement(templateName: string): Promise<boolean> {
    return dialogs.getState().requestConfirmation({
      title: { key: 'authoring.templates.replaceTitle' },
      message: { key: 'authoring.templates.replaceMessage', values: { templateName } },
      confirmLabel: { key: 'authoring.capture.replace' },
    });
  }

  return {
    async applyTemplate(templateId) {
      const templateName = getTemplateName(templateId);
      if (hasCustomPoses(getDraft().poses) && !(await confirmReplacement(templateName))) return;
      updateDraft({
        name: getDraftName(templateName),
        poses: createTemplatePoses(templateId),
        excludesHead: TEMPLATE_MOTIONS[templateId].excludesHead,
        animationId: undefined,
      });
    },
    applyAnimation(animationId) {
      updateDraft({ name: getDraftName(getAnimationName(animationId)), animationId });
    },
  };
}
