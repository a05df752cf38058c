const MAX_RECORD_COUNT = 1000;

/** The events of the Socket.IO protocol. The gateway server maps its calls to these names. */
export const COMMAND_NAMES = [
  'drive',
  'stop',
  'say',
  'setVolume',
  'setJoints',
  'getJoints',
  'rest',
  'wake',
  'setAutonomousLife',
  'getState',
  'getImage',
  'ping',
] as const;

export type CommandName = (typeof COMMAND_NAMES)[number];

export interface Command {
  name: CommandName;
  payload?: unknown;
}

export interface CommandRecord {
  command: Command;
  /** On the `performance.now()` clock. */
  receivedAtMs: number;
}

export interface CommandLog {
  recordCommand: (name: CommandName, payload?: unknown) => void;
  /**
   * Returns the records of `name`, oldest first. Without `name`, returns all but `ping` and
   * `getState`, which the heartbeat sends at any time.
   */
  getRecords: (name?: CommandName) => CommandRecord[];
  clearRecords: () => void;
}

function isHeartbeatCommand({ name }: Command): boolean {
  return name === 'ping' || name === 'getState';
}

export function createCommandLog(): CommandLog {
  let records: CommandRecord[] = [];
  return {
    recordCommand(name, payload) {
      const command = payload === undefined ? { name } : { name, payload };
      records.push({ command, receivedAtMs: performance.now() });
      if (records.length > MAX_RECORD_COUNT) records.shift();
    },
    getRecords: (name) =>
      records.filter(({ command }) =>
        name === undefined ? !isHeartbeatCommand(command) : command.name === name,
      ),
    clearRecords() {
      records = [];
    },
  };
}
