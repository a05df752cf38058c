export interface CameraFrame {
  /** A data URI of a JPEG or BMP file. */
  uri: string;
  width: number;
  height: number;
  /** ISO 8601. */
  takenAt: string;
}

/** Supplies the frames of one stream, one at a time. */
export interface VideoSource {
  /** The widths that `fetchFrame` accepts, in ascending order. */
  frameWidths: readonly [number, ...number[]];
  fetchFrame: (width: number) => Promise<CameraFrame>;
}

/** The camera members of `RobotClient`. A robot without a camera has neither. */
export interface RobotCamera {
  /** Resolves with a 640×480 frame that was captured after this call. */
  getImage?: () => Promise<CameraFrame>;
  /**
   * Present if the robot can stream more cheaply than by repeating `getImage`. The source releases
   * what it holds on the robot when `signal` aborts.
   */
  openVideoSource?: (signal: AbortSignal) => Promise<VideoSource>;
}
