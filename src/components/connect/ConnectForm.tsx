import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { MessageBar } from '@/components/shell/MessageBar';
import { LcdButton } from '@/components/ui/LcdButton';
import { LcdTextField } from '@/components/ui/LcdTextField';
import { PixelText } from '@/components/ui/PixelText';
import { useConnectFormStore } from '@/hooks/stores/coreStores';
import { useScreenClass } from '@/hooks/useScreenClass';
import { useVisibleMessage } from '@/hooks/useVisibleMessage';
import { fonts, sizes, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { ConnectStatus } from './ConnectStatus';

/** The iOS decimal keypad has no return key, and no dot in many regions. */
const ADDRESS_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function ConnectForm(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const address = useConnectFormStore((state) => state.address);
  const isAddressInvalid = useConnectFormStore((state) => state.isAddressInvalid);
  const recentConnections = useConnectFormStore((state) => state.recentConnections);
  const setAddress = useConnectFormStore((state) => state.setAddress);
  const submitAddress = useConnectFormStore((state) => state.submitAddress);
  const message = useVisibleMessage();
  const chipTextSize = useScreenClass() === 'smallPhone' ? 'small' : 'body';

  return (
    <View style={styles.form}>
      {message ? (
        <View style={styles.message}>
          <MessageBar message={message} />
        </View>
      ) : (
        <PixelText role="heading" size="title" style={styles.wordmark}>
          TILTPAD
        </PixelText>
      )}
      <LcdTextField
        label={t('connect.addressLabel')}
        value={address}
        placeholder={t('connect.addressPlaceholder')}
        errorMessage={isAddressInvalid ? t('connect.invalidAddress') : undefined}
        textSize="title"
        keyboardType={ADDRESS_KEYBOARD_TYPE}
        returnKeyType="go"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={setAddress}
        onSubmitEditing={submitAddress}
      />
      {recentConnections.length > 0 && (
        <View style={styles.recent}>
          <PixelText size="small">{t('connect.recent')}</PixelText>
          <View style={styles.chips}>
            {recentConnections.map(({ id, ip }) => (
              <LcdButton
                key={id}
                label={ip}
                labelSize={chipTextSize}
                onPress={() => setAddress(ip)}
                style={styles.chip}
              />
            ))}
          </View>
        </View>
      )}
      <ConnectStatus />
    </View>
  );
}

const useStyles = createScaledStyles({
  form: { flex: 1, maxWidth: 480, gap: spacing.lg },
  wordmark: { fontFamily: fonts.display },
  message: { height: sizes.touchTarget, flexDirection: 'row' },
  recent: { gap: spacing.xxs },
  chips: { flexDirection: 'row', gap: spacing.xs },
  chip: { width: '33.3%', flexShrink: 1, paddingHorizontal: 0 },
});
