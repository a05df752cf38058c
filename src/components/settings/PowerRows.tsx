import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LcdButton } from '@/components/ui/LcdButton';
import { LcdSwitch } from '@/components/ui/LcdSwitch';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Spinner } from '@/components/ui/Spinner';
import { usePowerStore } from '@/hooks/stores/coreStores';
import { useIsLinkLost } from '@/hooks/useIsLinkLost';
import { useRobotClient } from '@/hooks/useRobotClient';
import { useRobotState } from '@/hooks/useRobotState';

export function PowerRows(): ReactNode {
  return (
    <>
      <AutonomousLifeRow />
      <MotorsRow />
    </>
  );
}

function AutonomousLifeRow(): ReactNode {
  const { t } = useTranslation();
  const client = useRobotClient();
  const isEnabled = useRobotState((state) => state.autonomousLife);
  const pendingChange = usePowerStore((state) => state.pendingChange);
  const requestPowerChange = usePowerStore((state) => state.requestPowerChange);
  const isPending =
    pendingChange === 'enableAutonomousLife' || pendingChange === 'disableAutonomousLife';

  if (client && isEnabled === undefined) return null;

  return (
    <SettingsRow
      title={t('settings.autonomousLife')}
      description={t(isPending ? `power.pending.${pendingChange}` : 'settings.autonomousLifeHint')}
    >
      <LcdSwitch
        label={t('settings.autonomousLife')}
        value={isEnabled}
        disabled={!client || pendingChange !== undefined}
        isPending={isPending}
        onChange={(value) =>
          requestPowerChange(value ? 'enableAutonomousLife' : 'disableAutonomousLife')
        }
      />
    </SettingsRow>
  );
}

function MotorsRow(): ReactNode {
  const { t } = useTranslation();
  const isAwake = useRobotState((state) => state.awake);
  const isLinkLost = useIsLinkLost();
  const pendingChange = usePowerStore((state) => state.pendingChange);
  const requestPowerChange = usePowerStore((state) => state.requestPowerChange);
  const isPending = pendingChange === 'sleep' || pendingChange === 'wake';
  const disabled = isAwake === undefined || pendingChange !== undefined;

  function describeMotors(): string {
    if (isLinkLost) return t('settings.needsReconnection');
    if (isAwake === undefined) return t('settings.needsConnection');
    if (isPending) return t(`power.pending.${pendingChange}`);
    return t(isAwake ? 'settings.awake' : 'settings.asleep');
  }

  return (
    <SettingsRow title={t('settings.motors')} description={describeMotors()}>
      {isPending && isAwake !== undefined && <Spinner />}
      <LcdButton
        label={t('power.sleep')}
        disabled={disabled}
        onPress={() => requestPowerChange('sleep')}
      />
      <LcdButton
        label={t('power.wake')}
        disabled={disabled}
        onPress={() => requestPowerChange('wake')}
      />
    </SettingsRow>
  );
}
