import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LcdRadioGroup } from '@/components/ui/LcdRadioGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { usePreferenceStore } from '@/hooks/stores/coreStores';
import { NEUTRAL_ANGLES } from '@/lib/drive/tiltZones';
import { SPEED_MODES } from '@/lib/drive/velocity';
import { LANGUAGE_OPTIONS } from '@/store/preferenceStore';

export function DrivingRows(): ReactNode {
  const { t } = useTranslation();
  const speedMode = usePreferenceStore((state) => state.speedMode);
  const neutralAngle = usePreferenceStore((state) => state.neutralAngle);
  const updatePreferences = usePreferenceStore((state) => state.updatePreferences);

  return (
    <>
      <SettingsRow title={t('settings.speed')} description={t('settings.speedHint')}>
        <LcdRadioGroup
          label={t('settings.speed')}
          options={SPEED_MODES}
          value={speedMode}
          getOptionLabel={(option) => t(`settings.speedMode.${option}`)}
          onChange={(option) => updatePreferences({ speedMode: option })}
        />
      </SettingsRow>
      <SettingsRow
        title={t('settings.neutralAngle')}
        description={t(`settings.neutralAngleHint.${neutralAngle}`)}
      >
        <LcdRadioGroup
          label={t('settings.neutralAngle')}
          options={NEUTRAL_ANGLES}
          value={neutralAngle}
          getOptionLabel={(option) => t(`settings.neutralAngleOption.${option}`)}
          onChange={(option) => updatePreferences({ neutralAngle: option })}
        />
      </SettingsRow>
    </>
  );
}

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const language = usePreferenceStore((state) => state.language);
  const updatePreferences = usePreferenceStore((state) => state.updatePreferences);

  return (
    <SettingsRow title={t('settings.language')}>
      <LcdRadioGroup
        label={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        getOptionLabel={(option) => t(`settings.languageOption.${option}`)}
        onChange={(option) => updatePreferences({ language: option })}
      />
    </SettingsRow>
  );
}
