import type { ReactNode } from 'react';

import { SetupScreen } from '@/components/setup/SetupScreen';
import { SpeechPage } from '@/components/setup/SpeechPage';

export default function SpeechSetupScreen(): ReactNode {
  return <SetupScreen kind="speech" Page={SpeechPage} />;
}
