import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LcdButton } from '@/components/ui/LcdButton';
import { LcdSwitch } from '@/components/ui/LcdSwitch';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Spinner } from '@/components/ui/Spinner';
import { usePowerStore, useSessionStore } from '@/hooks/stores/coreStores';

export function PowerRows(): ReactNode {
  const { t } = useTranslation();
  const robotState = useSessionStore((state) => state.client && state.robotState);
  const pendingChange = usePowerStore((state) => state.pendingChange);
  const setAutonomousLife = usePowerStore((state) => state.setAutonomousLife);
  const requestMotorChange = usePowerStore((state) => state.requestMotorChange);
  const disabled = !robotState || pendingChange !== undefined;
  const isLifePending = pendingChange === 'lifeOn' || pendingChange === 'lifeOff';
  const isMotorChangePending = pendingChange === 'sleep' || pendingChange === 'wake';

  function describeMotors(): string {
    if (!robotState) return t('settings.needsConnection');
    if (isMotorChangePending) return t(`power.pending.${pendingChange}`);
    return t(robotState.awake ? 'settings.awake' : 'settings.asleep');
  }

  return (
    <>
      <SettingsRow
        title={t('settings.autonomousLife')}
        description={t(
          isLifePending ? `power.pending.${pendingChange}` : 'settings.autonomousLifeHint',
        )}
      >
        <LcdSwitch
          label={t('settings.autonomousLife')}
          value={robotState?.autonomousLife}
          disabled={disabled}
          isPending={isLifePending}
          onChange={setAutonomousLife}
        />
      </SettingsRow>
      <SettingsRow title={t('settings.motors')} description={describeMotors()}>
        {isMotorChangePending && <Spinner />}
        <LcdButton
          label={t('power.sleep')}
          disabled={disabled}
          onPress={() => requestMotorChange('sleep')}
        />
        <LcdButton
          label={t('power.wake')}
          disabled={disabled}
          onPress={() => requestMotorChange('wake')}
        />
      </SettingsRow>
    </>
  );
}
