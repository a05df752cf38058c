import { hasErrorCode } from '../robotError';
import type { NaoqiConnection, NaoqiService } from './naoqiConnection';

const REQUIRED_SERVICE_NAMES = {
  memory: 'ALMemory',
  motion: 'ALMotion',
  textToSpeech: 'ALTextToSpeech',
};

const OPTIONAL_SERVICE_NAMES = {
  animatedSpeech: 'ALAnimatedSpeech',
  audioDevice: 'ALAudioDevice',
  autonomousLife: 'ALAutonomousLife',
  battery: 'ALBattery',
  behaviorManager: 'ALBehaviorManager',
  system: 'ALSystem',
  videoDevice: 'ALVideoDevice',
};

/** The services of the control connection. */
export type NaoqiServices = Record<keyof typeof REQUIRED_SERVICE_NAMES, NaoqiService> &
  Partial<Record<keyof typeof OPTIONAL_SERVICE_NAMES, NaoqiService>>;

/** Sends the lookups together, so that they share their round trips. */
export async function lookUpServices(connection: NaoqiConnection): Promise<NaoqiServices> {
  const serviceNames = { ...REQUIRED_SERVICE_NAMES, ...OPTIONAL_SERVICE_NAMES };
  const lookups = Object.entries(serviceNames).map(async ([key, serviceName]) => {
    try {
      return [key, await connection.lookUpService(serviceName)];
    } catch (error) {
      if (key in OPTIONAL_SERVICE_NAMES && hasErrorCode(error, 'refused')) return [key, undefined];
      throw error;
    }
  });
  return Object.fromEntries(await Promise.all(lookups)) as NaoqiServices;
}
