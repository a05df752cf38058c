/** In the device's natural orientation: x to the right, y to the top, z out of the screen. */
export interface DeviceVector {
  x: number;
  y: number;
  z: number;
}

export function createVector(getComponent: (axis: keyof DeviceVector) => number): DeviceVector {
  return { x: getComponent('x'), y: getComponent('y'), z: getComponent('z') };
}

export function getMagnitude({ x, y, z }: DeviceVector): number {
  return Math.hypot(x, y, z);
}
