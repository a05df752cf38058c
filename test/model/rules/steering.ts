import type { Velocity } from '@/lib/robot/robotClient';
import type { Tilt, TiltReading } from '@/lib/services';

import { getAgeMs } from '../context';
import type { Rules } from '../events';

export const MAX_SAMPLE_GAP_MS = 500;

function isWithin(tilt: Tilt | undefined, limitDeg: number) {
  return (
    tilt !== undefined && Math.max(Math.abs(tilt.pitchDeg), Math.abs(tilt.rollDeg)) <= limitDeg
  );
}

function getSpeed(angleDeg: number, maxSpeed: number) {
  return Math.abs(angleDeg) <= 8 ? 0 : Math.max(-1, Math.min(1, angleDeg / 30)) * maxSpeed;
}

/** Which velocity the phone's attitude asks for. */
export class Steering implements Rules {
  private neutralPitchDeg = 0;
  private reading: TiltReading | undefined;
  private sampledAtMs = -Infinity;
  private needsLeveling = true;

  getSampleAgeMs() {
    return getAgeMs(this.sampledAtMs);
  }

  hasUndefinedAxes() {
    return this.reading?.status === 'portrait' || this.reading?.status === 'sideUnknown';
  }

  getVelocity(): Velocity {
    if (this.needsLeveling) return { linear: 0, turn: 0 };
    const { pitchDeg, rollDeg } = this.getTilt();
    return { linear: getSpeed(pitchDeg, 0.35), turn: getSpeed(-rollDeg, 0.5) };
  }

  /** For the moment when the second pad goes down. */
  applyStartZone() {
    const tilt = this.getTilt();
    this.needsLeveling = !isWithin(tilt, 25) || tilt.pitchDeg < -8;
  }

  onNeutralAngle(neutralAngle) {
    this.neutralPitchDeg = neutralAngle === 'raised' ? -30 : 0;
  }

  onSensorStart() {
    this.reading = undefined;
    this.needsLeveling = true;
    this.sampledAtMs = Date.now();
  }

  onSample(reading: TiltReading) {
    this.reading = reading;
    this.sampledAtMs = Date.now();
    if (!isWithin(this.getTilt(), 60)) this.needsLeveling = true;
    if (isWithin(this.getTilt(), 8)) this.needsLeveling = false;
  }

  private getTilt(): Tilt | undefined {
    if (this.reading?.status !== 'measured') return undefined;
    const { pitchDeg, rollDeg } = this.reading.tilt;
    return { pitchDeg: pitchDeg - this.neutralPitchDeg, rollDeg };
  }
}
