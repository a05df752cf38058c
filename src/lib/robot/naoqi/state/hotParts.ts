import { z } from 'zod';

import type { RobotPart } from '../../robotClient';
import type { NaoqiService } from '../naoqiConnection';

/** From status 1 the stiffness decreases. From status 2 the part goes limp or the robot rests. */
const MIN_HOT_STATUS = 1;

const ARM_JOINTS = ['ShoulderPitch', 'ShoulderRoll', 'ElbowYaw', 'ElbowRoll', 'WristYaw', 'Hand'];

const DEVICES_BY_PART: [RobotPart, string[]][] = [
  ['head', ['HeadYaw', 'HeadPitch']],
  ['leftArm', ARM_JOINTS.map((joint) => `L${joint}`)],
  ['rightArm', ARM_JOINTS.map((joint) => `R${joint}`)],
  ['hips', ['HipRoll', 'HipPitch', 'KneePitch']],
  ['wheels', ['WheelFL', 'WheelFR', 'WheelB']],
  ['battery', ['Battery']],
];

const SENSORS = DEVICES_BY_PART.flatMap(([part, devices]) =>
  devices.map((device) => ({
    part,
    key: `Device/SubDeviceList/${device}/Temperature/Sensor/Status`,
  })),
);

/** A sensor that the robot lacks counts as normal. */
const statusesSchema = z.array(z.number().catch(0)).length(SENSORS.length);

export async function readHotParts(memory: NaoqiService): Promise<RobotPart[]> {
  const keys = SENSORS.map(({ key }) => key);
  const statuses = await memory.callMethod('getListData', [keys], statusesSchema);
  const hotSensors = SENSORS.filter((_, index) => statuses[index]! >= MIN_HOT_STATUS);
  return [...new Set(hotSensors.map(({ part }) => part))];
}
