import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ConnectButton } from '@/components/connect/ConnectButton';
import { ConnectForm } from '@/components/connect/ConnectForm';
import { SpeakerGrille } from '@/components/connect/SpeakerGrille';
import { BodyDiagram } from '@/components/joints/BodyDiagram';
import { ConsoleScreen } from '@/components/shell/ConsoleScreen';
import { SettingsButton } from '@/components/shell/SettingsButton';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { LcdPanel } from '@/components/ui/LcdPanel';
import { useRobotIp } from '@/hooks/useRobotIp';
import type { JointAngles } from '@/lib/joints/jointLimits';
import { STAND_POSTURE } from '@/lib/joints/postures';
import { spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

const WAVE_POSTURE: JointAngles = {
  ...STAND_POSTURE,
  HeadPitch: 0,
  RShoulderPitch: -48,
  RShoulderRoll: -40,
  RElbowRoll: 52,
  RHand: 100,
};

export default function ConnectScreen(): ReactNode {
  const styles = useStyles();
  const hasSession = useRobotIp() !== undefined;
  if (hasSession) return <Redirect href="/remote" />;

  return (
    <ConsoleScreen>
      <FormScrollView style={styles.console}>
        <LcdPanel contentStyle={styles.display}>
          <View style={styles.robot}>
            <BodyDiagram angles={WAVE_POSTURE} view="front" />
          </View>
          <ConnectForm />
        </LcdPanel>
        <View style={styles.controls}>
          <SettingsButton />
          <ConnectButton />
          <SpeakerGrille />
        </View>
      </FormScrollView>
    </ConsoleScreen>
  );
}

const useStyles = createScaledStyles({
  console: { flexDirection: 'row', gap: spacing.lg },
  display: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
  },
  robot: { width: '21%', aspectRatio: 0.62 },
  controls: { alignItems: 'flex-end', justifyContent: 'space-between' },
});
