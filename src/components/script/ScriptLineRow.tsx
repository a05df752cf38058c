import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PixelText } from '@/components/ui/PixelText';
import type { ScriptLine } from '@/lib/script/parseScript';
import { findDroppedMarkup } from '@/lib/speech/speechMarkup';
import { colors } from '@/theme';

interface ScriptLineRowProps {
  line: ScriptLine;
  buttonName: string | undefined;
}

/** One future button, with a notice for each way in which it differs from the pasted line. */
export function ScriptLineRow({ line, buttonName }: ScriptLineRowProps): ReactNode {
  const { t } = useTranslation();
  const { name, text, isContinuation } = line;
  const markup = findDroppedMarkup(text).join(' ');
  const notices: string[] = [];
  if (isContinuation) {
    notices.push(t('authoring.script.continuation'));
  } else if (name !== undefined && name !== buttonName) {
    notices.push(t('authoring.script.nameShortened', { name }));
  }
  if (markup !== '') notices.push(t('authoring.setup.droppedMarkup', { markup }));

  return (
    <View accessible>
      <PixelText size="large">{buttonName}</PixelText>
      <PixelText size="small" color={colors.lcdMutedText}>
        {text}
      </PixelText>
      {notices.map((notice) => (
        <PixelText key={notice} size="small" color={colors.lcdErrorText}>
          {notice}
        </PixelText>
      ))}
    </View>
  );
}
