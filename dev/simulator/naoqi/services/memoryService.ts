import { z } from 'zod';

import type { SimulatedRobot } from '../../robot/simulatedRobot';
import { defineMethod, type ServiceMethods } from '../naoqiMethod';

const BODY_TYPE_KEY = 'RobotConfig/Body/Type';
const TEMPERATURE_KEY_PATTERN = /^Device\/SubDeviceList\/(\w+)\/Temperature\/Sensor\/Status$/;

const keySchema = z.tuple([z.string()]);

interface MemoryEntry {
  value: unknown;
  timestampMicroseconds: number;
}

/** The latest value of each event and inserted key. It outlives a connection. */
export interface Memory {
  setValue: (key: string, value: unknown) => void;
  getEntry: (key: string) => MemoryEntry | undefined;
}

export function createMemory(): Memory {
  const entries = new Map<string, MemoryEntry>();
  let timestampMicroseconds = 0;
  return {
    setValue(key, value) {
      // A fake clock does not advance between two events.
      timestampMicroseconds = Math.max(
        timestampMicroseconds + 1,
        Math.round(performance.now() * 1000),
      );
      entries.set(key, { value, timestampMicroseconds });
    },
    getEntry: (key) => entries.get(key),
  };
}

/** The app's first read of the body type identifies the robot, and each later one is a ping. */
export function createMemoryService(
  robot: SimulatedRobot,
  memory: Memory,
  bodyType: string,
): ServiceMethods {
  let bodyTypeReadCount = 0;

  function findValue(key: string): unknown {
    const status = robot.getStatus();
    const deviceName = TEMPERATURE_KEY_PATTERN.exec(key)?.[1];
    if (deviceName) return Number(status.hotDevices.includes(deviceName));
    switch (key) {
      case BODY_TYPE_KEY:
        return bodyType;
      case 'Device/SubDeviceList/Platform/ILS/Sensor/Value':
        return Number(status.isChargingFlapOpen);
      case 'ALMotion/Protection/DisabledDevicesChanged':
        return [['Body', status.isWakeUpForbidden]];
      case 'ALMotion/Protection/DisabledFeaturesChanged':
        return [['Move', status.isDrivingForbidden]];
      case 'ALTextToSpeech/TextDone':
        return robot.speech.getUtterance() ? 0 : 1;
      default:
        return memory.getEntry(key)?.value;
    }
  }

  function readTimestamp(key: string): unknown[] {
    const { value, timestampMicroseconds } = memory.getEntry(key) ?? throwMissingKeyError(key);
    return [value, Math.floor(timestampMicroseconds / 1e6), timestampMicroseconds % 1e6];
  }

  return {
    getData: defineMethod('(s)', 'm', keySchema, ([key]) => {
      if (key === BODY_TYPE_KEY) bodyTypeReadCount += 1;
      return {
        command: key === BODY_TYPE_KEY && bodyTypeReadCount > 1 ? { name: 'ping' } : undefined,
        execute: () => findValue(key) ?? throwMissingKeyError(key),
      };
    }),
    getListData: defineMethod('(m)', 'm', z.tuple([z.array(z.string())]), ([keys]) => ({
      execute: () => keys.map((key) => findValue(key) ?? null),
    })),
    getTimestamp: defineMethod('(s)', 'm', keySchema, ([key]) => ({
      execute: () => readTimestamp(key),
    })),
    insertData: defineMethod('(ss)', 'v', z.tuple([z.string(), z.string()]), ([key, text]) => ({
      execute: () => memory.setValue(key, text),
    })),
  };
}

function throwMissingKeyError(key: string): never {
  throw new Error(`ALMemory::getData Data not found: ${key}`);
}
