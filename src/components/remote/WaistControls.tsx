import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, sizes, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { PostureButton } from './PostureButton';
import { ShellCaption } from './ShellCaption';

const FIGURE_SIZE = 24;
/** The robot from the side, facing right. */
const BASE_PATH = 'M7 21h10v3H7zM10 15h4v6h-4z';
const WAIST_BUTTONS = [
  { moveName: 'leanBack', upperBodyPath: 'M9 13h4v2H9zM8 11h4v2H8zM7 8h4v3H7zM3 1h6v6H3z' },
  { moveName: 'waistCenter', upperBodyPath: 'M10 7h4v8h-4zM9 0h6v6H9z' },
  {
    moveName: 'leanForward',
    upperBodyPath: 'M11 13h4v2h-4zM12 11h4v2h-4zM13 8h4v3h-4zM15 1h6v6h-6z',
  },
] as const;

export function WaistControls(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <ShellCaption>{t('remote.waist')}</ShellCaption>
      <View style={styles.row}>
        {WAIST_BUTTONS.map(({ moveName, upperBodyPath }) => (
          <View key={moveName} style={styles.column}>
            <PostureButton moveName={moveName} style={styles.button}>
              <Svg viewBox={`0 0 ${FIGURE_SIZE} ${FIGURE_SIZE}`} style={styles.figure}>
                <Path d={BASE_PATH + upperBodyPath} fill={colors.buttonText} />
              </Svg>
            </PostureButton>
            <ShellCaption>{t(`remote.waistCaption.${moveName}`)}</ShellCaption>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createScaledStyles({
  column: { gap: spacing.xxs },
  row: { flexDirection: 'row' },
  button: { width: sizes.touchTarget, height: sizes.touchTarget },
  figure: { width: FIGURE_SIZE, height: FIGURE_SIZE },
});
