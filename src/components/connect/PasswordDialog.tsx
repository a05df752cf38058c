import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConsoleDialog } from '@/components/ui/ConsoleDialog';
import { LcdButton } from '@/components/ui/LcdButton';
import { LcdTextField } from '@/components/ui/LcdTextField';
import { useConnectFormStore } from '@/hooks/stores/coreStores';
import type { PasswordPrompt } from '@/store/connectFormStore';
import { spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

export function PasswordDialog({ prompt }: { prompt: PasswordPrompt }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const submitPassword = useConnectFormStore((state) => state.submitPassword);
  const cancelPasswordPrompt = useConnectFormStore((state) => state.cancelPasswordPrompt);
  const [password, setPassword] = useState('');
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const errorMessage = prompt.status === 'refused' ? t('connect.password.refused') : undefined;

  const connectAction = {
    label: t('connect.connect'),
    disabled: password === '',
    isPending: prompt.status === 'pending',
    onPress: () => void submitPassword(password),
  };
  return (
    <ConsoleDialog
      hasTextField
      title={t('connect.password.title', { ip: prompt.ip })}
      message={t('connect.password.hint')}
      actions={[connectAction]}
      onCancel={cancelPasswordPrompt}
    >
      <View style={styles.row}>
        <LcdTextField
          label={t('connect.password.label')}
          placeholder={t('connect.password.placeholder')}
          value={password}
          errorMessage={errorMessage}
          errorPosition="label"
          secureTextEntry={!isPasswordVisible}
          autoFocus
          autoCapitalize="none"
          autoComplete="current-password"
          autoCorrect={false}
          returnKeyType="go"
          submitBehavior="submit"
          onChangeText={setPassword}
          onSubmitEditing={connectAction.onPress}
          style={styles.field}
        />
        <LcdButton
          aria-label={t(isPasswordVisible ? 'connect.password.hide' : 'connect.password.show')}
          icon={isPasswordVisible ? 'eyeOff' : 'eye'}
          isRepeatable
          onPress={() => setIsPasswordVisible(!isPasswordVisible)}
        />
      </View>
    </ConsoleDialog>
  );
}

const useStyles = createScaledStyles({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
});
