import type { GatewayOptions } from './gatewayOptions';
import type { ServiceMethods } from './naoqiMethod';
import type { SimulatedRobot } from '../robot/simulatedRobot';
import type { TimerGroup } from '../timerGroup';
import { createDriveMethods } from './services/driveMethods';
import { createJointMethods } from './services/jointMethods';
import { createSpeechServices } from './services/speechServices';
import {
  createAudioService,
  createAutonomousLifeService,
  createBatteryService,
  createMemoryService,
  createPowerMethods,
} from './services/statusServices';
import { createVideoService } from './services/videoService';

/** The NAOqi services of one robot, shared by all sessions. */
export interface ServiceDirectory {
  /** Throws for an unknown `serviceName`. */
  getService: (serviceName: string) => ServiceMethods;
  getCameraHandles: () => string[];
}

export function createServiceDirectory(
  robot: SimulatedRobot,
  timers: TimerGroup,
  options: GatewayOptions,
): ServiceDirectory {
  const {
    bodyType = 'juliette',
    isSetupWizardUnfinished = false,
    speechPreparationMs = 0,
  } = options;
  const cameraHandles = new Set<string>();
  const services: Partial<Record<string, ServiceMethods>> = {
    ...createSpeechServices(robot.speech, timers, speechPreparationMs),
    ALAudioDevice: createAudioService(robot),
    ALAutonomousLife: createAutonomousLifeService(robot, isSetupWizardUnfinished),
    ALBattery: createBatteryService(robot),
    ALMotion: {
      ...createDriveMethods(robot.base),
      ...createJointMethods(robot),
      ...createPowerMethods(robot),
    },
    ALVideoDevice: createVideoService(robot.camera, cameraHandles),
  };

  function getService(serviceName: string): ServiceMethods {
    // ALMemory counts the reads of one client, so each lookup gets its own.
    if (serviceName === 'ALMemory') return createMemoryService(robot, bodyType);
    const service = services[serviceName];
    if (!service) throw new Error(`Unknown serviceName=${serviceName}`);
    return service;
  }

  return { getService, getCameraHandles: () => [...cameraHandles] };
}
