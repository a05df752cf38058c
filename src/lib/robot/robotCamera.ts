export interface CameraFrame {
  /** Base64. */
  jpeg: string;
  width: number;
  height: number;
  /** ISO 8601. */
  takenAt: string;
}

/** The camera members of `RobotClient`. */
export interface RobotCamera {
  getImage: () => Promise<CameraFrame>;
}
