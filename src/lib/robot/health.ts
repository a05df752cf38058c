const LOW_BATTERY_PERCENT = 15;
const MAX_GOOD_ROUND_TRIP_MS = 100;
/** Above this, three pending drive commands no longer sustain 10 Hz. */
const MAX_FAIR_ROUND_TRIP_MS = 300;

export type LinkQuality = 'good' | 'fair' | 'slow';

export function getLinkQuality(roundTripMs: number): LinkQuality {
  if (roundTripMs <= MAX_GOOD_ROUND_TRIP_MS) return 'good';
  return roundTripMs <= MAX_FAIR_ROUND_TRIP_MS ? 'fair' : 'slow';
}

export function isBatteryLow(batteryPercent: number | undefined): boolean {
  return batteryPercent !== undefined && batteryPercent <= LOW_BATTERY_PERCENT;
}
