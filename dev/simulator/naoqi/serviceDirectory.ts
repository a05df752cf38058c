import { createMethod, type MethodSignature, type ServiceMethods } from './naoqiMethod';
import type { NaoqiOptions } from './naoqiOptions';
import type { SimulatedRobot } from '../robot/simulatedRobot';
import type { TimerGroup } from '../timerGroup';
import { createAutonomousLifeService } from './services/autonomousLifeService';
import { createBehaviorService } from './services/behaviorService';
import { createDriveMethods } from './services/driveMethods';
import { createJointMethods } from './services/jointMethods';
import { createMemory, createMemoryService } from './services/memoryService';
import { createMotors } from './services/motors';
import { createSpeechServices } from './services/speechServices';
import {
  createAudioService,
  createBatteryService,
  createSystemService,
} from './services/statusServices';
import { createVideoService } from './services/videoService';

export interface NamedSignature extends MethodSignature {
  methodName: string;
}

/** The NAOqi services of one robot, shared by all sessions. */
export interface ServiceDirectory {
  /** Throws for an unknown `serviceName`. */
  getService: (serviceName: string) => ServiceMethods;
  getServiceNames: () => string[];
  /** Returns one entry per overload, in a stable order. Throws for an unknown `serviceName`. */
  getMethodSignatures: (serviceName: string) => NamedSignature[];
  getCameraHandles: () => string[];
}

export function createServiceDirectory(
  robot: SimulatedRobot,
  timers: TimerGroup,
  options: NaoqiOptions,
): ServiceDirectory {
  const {
    bodyType = 'juliette',
    isSetupWizardUnfinished = false,
    naoqiVersion = '2.5',
    absentServices = [],
    absentMethods = [],
  } = options;
  const cameraHandles = new Set<string>();
  const memory = createMemory();
  const motors = createMotors(robot, memory);
  const services: Partial<Record<string, ServiceMethods>> = {
    ...createSpeechServices(robot, timers, options),
    ALAudioDevice: createAudioService(robot),
    ALAutonomousLife: createAutonomousLifeService(robot, motors, isSetupWizardUnfinished),
    ALBattery: createBatteryService(robot),
    ALBehaviorManager: createBehaviorService(robot.animations, options.installedBehaviors),
    ALMotion: {
      ...createDriveMethods(robot, memory, timers),
      ...createJointMethods(robot),
      ...motors.methods,
    },
    ALSystem: createSystemService(naoqiVersion),
    ALVideoDevice: createVideoService(robot.camera, cameraHandles),
  };

  const serviceNames = ['ALMemory', ...Object.keys(services)].filter(
    (name) =>
      !absentServices.includes(name) && !(naoqiVersion === '2.9' && name === 'ALBehaviorManager'),
  );

  function getService(serviceName: string): ServiceMethods {
    if (!serviceNames.includes(serviceName)) {
      throw new Error(`Cannot find service '${serviceName}' in index`);
    }
    // ALMemory counts the reads of one client, so each lookup gets its own.
    const methods = services[serviceName] ?? createMemoryService(robot, memory, bodyType);
    return omitMethods(serviceName, methods, absentMethods);
  }

  function getMethodSignatures(serviceName: string): NamedSignature[] {
    return Object.entries(getService(serviceName)).flatMap(([methodName, method]) =>
      (method?.overloads ?? []).map(({ parameterSignature, returnSignature }) => ({
        methodName,
        parameterSignature,
        returnSignature,
      })),
    );
  }

  return {
    getService,
    getServiceNames: () => serviceNames,
    getMethodSignatures,
    getCameraHandles: () => [...cameraHandles],
  };
}

function omitMethods(
  serviceName: string,
  methods: ServiceMethods,
  absentMethods: string[],
): ServiceMethods {
  const presentMethods: ServiceMethods = {};
  for (const [methodName, method] of Object.entries(methods)) {
    const fullName = `${serviceName}.${methodName}`;
    if (absentMethods.includes(fullName)) continue;
    const overloads = (method?.overloads ?? []).filter(
      ({ parameterSignature }) => !absentMethods.includes(fullName + parameterSignature),
    );
    presentMethods[methodName] = createMethod(overloads);
  }
  return presentMethods;
}
