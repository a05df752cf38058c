import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LcdButton } from '@/components/ui/LcdButton';
import { PixelIcon } from '@/components/ui/PixelIcon';
import { PixelText } from '@/components/ui/PixelText';
import type { ActionDraft } from '@/lib/slots/drafts';

import { isHeadExcluded } from './isHeadExcluded';

interface ActionOptionsButtonProps {
  draft: ActionDraft;
  onPress: () => void;
}

/** Says how many of the options in `ActionOptionsDialog` differ from their defaults. */
export function ActionOptionsButton({ draft, onPress }: ActionOptionsButtonProps): ReactNode {
  const { t } = useTranslation();
  const changeCount = [draft.language, draft.moveWhileSpeaking, isHeadExcluded(draft)].filter(
    Boolean,
  ).length;
  const summary =
    changeCount === 0
      ? t('authoring.options.standard')
      : t('authoring.options.changed', { changeCount });
  return (
    <LcdButton aria-label={t('authoring.options.title')} aria-valuetext={summary} onPress={onPress}>
      <View style={styles.buttonText}>
        <PixelText>{t('authoring.options.title')}</PixelText>
        <PixelText size="small">{summary}</PixelText>
      </View>
      <PixelIcon name="chevronRight" />
    </LcdButton>
  );
}

const styles = StyleSheet.create({ buttonText: { flex: 1 } });
