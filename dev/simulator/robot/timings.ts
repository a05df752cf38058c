/** Infinity makes a step last until a test completes it. */
export interface RobotTimings {
  speechMsPerCharacter: number;
  wakeDurationMs: number;
  restDurationMs: number;
  autonomousLifeDurationMs: number;
}

export const TEST_TIMINGS: RobotTimings = {
  speechMsPerCharacter: 10,
  wakeDurationMs: 50,
  restDurationMs: 50,
  autonomousLifeDurationMs: 50,
};

/** Close to a real Pepper, whose wake-up takes 15 to 30 s. */
export const REALISTIC_TIMINGS: RobotTimings = {
  speechMsPerCharacter: 80,
  wakeDurationMs: 15_000,
  restDurationMs: 5000,
  autonomousLifeDurationMs: 5000,
};
