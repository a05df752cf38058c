import type { NaoqiConnection, NaoqiService } from './naoqiConnection';

const SERVICE_NAMES = {
  animatedSpeech: 'ALAnimatedSpeech',
  audioDevice: 'ALAudioDevice',
  autonomousLife: 'ALAutonomousLife',
  battery: 'ALBattery',
  memory: 'ALMemory',
  motion: 'ALMotion',
  textToSpeech: 'ALTextToSpeech',
};

/** The services of the control connection. */
export type NaoqiServices = Record<keyof typeof SERVICE_NAMES, NaoqiService>;

/** Sends the lookups together, so that they take one round trip. */
export async function lookUpServices(connection: NaoqiConnection): Promise<NaoqiServices> {
  const lookups = Object.entries(SERVICE_NAMES).map(async ([key, serviceName]) => [
    key,
    await connection.lookUpService(serviceName),
  ]);
  return Object.fromEntries(await Promise.all(lookups)) as NaoqiServices;
}
