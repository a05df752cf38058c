import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NewSetDialog } from '@/components/buttonSets/NewSetDialog';
import { RenameSetDialog } from '@/components/buttonSets/RenameSetDialog';
import { SetCommands } from '@/components/buttonSets/SetCommands';
import { SetContents } from '@/components/buttonSets/SetContents';
import { SetList } from '@/components/buttonSets/SetList';
import { SetMenu } from '@/components/buttonSets/SetMenu';
import { ConsoleScreen } from '@/components/shell/ConsoleScreen';
import { TitleHeader } from '@/components/shell/TitleHeader';
import { LcdPanel } from '@/components/ui/LcdPanel';
import { PixelText } from '@/components/ui/PixelText';
import { useSlotStore } from '@/hooks/stores/buttonSetStores';
import { MAX_SET_COUNT } from '@/lib/slots/buttonSets';
import { spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';
import { MaxFontScaleContext, SCROLLING_MAX_FONT_SCALE } from '@/theme/fontScale';

export default function ButtonSetsScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const setCount = useSlotStore((state) => state.sets.length);
  const [dialogName, setDialogName] = useState<'newSet' | 'rename'>();
  const closeDialog = () => setDialogName(undefined);
  const dialogs = {
    newSet: <NewSetDialog onClose={closeDialog} />,
    rename: <RenameSetDialog onClose={closeDialog} />,
  };

  return (
    <ConsoleScreen
      header={<TitleHeader title={t('authoring.sets.title')} />}
      dialog={dialogName && dialogs[dialogName]}
    >
      <View style={styles.body}>
        <MaxFontScaleContext value={SCROLLING_MAX_FONT_SCALE}>
          <LcdPanel contentStyle={styles.display}>
            <View style={styles.listColumn}>
              <PixelText role="heading" size="small">
                {t('authoring.sets.listTitle', { setCount, maxCount: MAX_SET_COUNT })}
              </PixelText>
              <SetList layout="column" />
            </View>
            <View style={styles.detailColumn}>
              <PixelText role="heading" size="small">
                {t('authoring.sets.onRemote')}
              </PixelText>
              <SetContents />
              <SetCommands onRename={() => setDialogName('rename')} />
            </View>
          </LcdPanel>
        </MaxFontScaleContext>
        <SetMenu onNewSet={() => setDialogName('newSet')} />
      </View>
    </ConsoleScreen>
  );
}

const useStyles = createScaledStyles({
  body: { flex: 1, flexDirection: 'row', gap: spacing.lg },
  display: { flexDirection: 'row', gap: spacing.xl },
  listColumn: { flex: 2, gap: spacing.xs },
  detailColumn: { flex: 3, gap: spacing.xs },
});
