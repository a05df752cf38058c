import type { Unsubscribe } from './emitter';
import type { ConnectRobot } from './robot/robotClient';

/** The phone's attitude from level, in the frame of the landscape screen. */
export interface Tilt {
  /** Positive lowers the far edge. */
  pitchDeg: number;
  /** Positive lowers the right edge. */
  rollDeg: number;
}

export type TiltReading =
  | { status: 'measured'; tilt: Tilt }
  /** The phone is falling or shaken, or its attitude has no defined pitch. */
  | { status: 'unstable' }
  /** The tilt axes are undefined in a portrait window, and while its landscape side is unknown. */
  | { status: 'portrait' | 'sideUnknown' };

export interface TiltSensor {
  isAvailable: () => Promise<boolean>;
  /**
   * Emits faster than 10 Hz, whether or not the orientation is locked. A sample that is not finite
   * or whose timestamp does not advance emits nothing.
   */
  subscribeToTilt: (listener: (reading: TiltReading) => void) => Unsubscribe;
  /** Keeps the screen on its current landscape side. */
  lockOrientation: () => Promise<void>;
  /** Allows both landscape sides again. */
  unlockOrientation: () => Promise<void>;
  /** A component that the app keeps mounted, where only a React hook can read the landscape side. */
  RotationObserver?: () => null;
}

export interface NetworkInfo {
  hasWifi: boolean;
  /** The app's connections use mobile data, because binding them to Wi-Fi failed. */
  hasWifiBindingFailed: boolean;
}

export interface NetworkStatus {
  /** True where the OS asks the user for local network access (iOS). */
  requiresLocalNetworkPermission: boolean;
  getNetworkInfo: () => Promise<NetworkInfo>;
  openSystemSettings: () => Promise<void>;
}

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
  multiSet: (entries: [key: string, value: string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
}

/** Encrypted by the system, with a key that no backup or transfer includes. */
export type SecureStorage = Pick<KeyValueStorage, 'getItem' | 'setItem' | 'removeItem'>;

export interface Reporter {
  /** True if the reports leave the phone. */
  sendsReports?: boolean;
  /** Records a non-fatal error. */
  reportError: (error: unknown) => void;
}

export type HapticEvent = 'driveStart' | 'driveStop' | 'jointLimit' | 'linkLost';

export interface Haptics {
  playFeedback: (event: HapticEvent) => Promise<void>;
}

export interface PickedFile {
  sizeBytes: number;
  /** Reads the whole file as UTF-8. Invalid bytes become U+FFFD. */
  readText: () => Promise<string>;
}

export interface FileTransfer {
  /** Opens the system share sheet for a JSON file. */
  shareFile: (fileName: string, text: string) => Promise<void>;
  /** Opens the system file picker. Resolves with undefined when the user cancels. */
  pickFile: () => Promise<PickedFile | undefined>;
}

/** Everything outside the app. Each entry point passes in its own implementations. */
export interface AppServices {
  connectRobot: ConnectRobot;
  tiltSensor: TiltSensor;
  networkStatus: NetworkStatus;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  reporter: Reporter;
  haptics: Haptics;
  fileTransfer: FileTransfer;
  /** Returns the phone's ISO 639 language codes in the user's order of preference. */
  getLanguageCodes: () => string[];
}
