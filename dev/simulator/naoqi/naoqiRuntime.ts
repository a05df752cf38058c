import type { GatewayEndpoint } from '@/lib/robot/naoqi/gateway/gatewayFrames';

import { DEFAULT_REFUSAL_TEXT, type CommandFault, type CommandFaults } from '../commandFaults';
import type { Invocation } from './naoqiMethod';
import type { NaoqiOptions } from './naoqiOptions';
import { createServiceDirectory, type ServiceDirectory } from './serviceDirectory';
import type { SimulatedRobot } from '../robot/simulatedRobot';
import { createTimerGroup } from '../timerGroup';

const MAX_CALL_RECORD_COUNT = 1000;
const MALFORMED_RESULT = ['malformed'];

export interface CallRecord {
  endpoint: GatewayEndpoint | 'qi';
  /** Service and method, such as `ALMotion.moveTo`. */
  name: string;
  args: unknown[];
  /** On the `performance.now()` clock. */
  receivedAtMs: number;
}

export type CreateInvocation = (args: unknown[]) => Invocation;

export interface InboundCall extends Omit<CallRecord, 'receivedAtMs'> {
  /** Undefined for an unknown method. */
  createInvocation: CreateInvocation | undefined;
  /** Execution has started. Precedes the other two callbacks. */
  onDispatch: () => void;
  onResult: (result: unknown) => void;
  onError: (errorText: string) => void;
}

/** Executes NAOqi calls with their faults, whichever transport delivered them. */
export interface NaoqiRuntime {
  directory: ServiceDirectory;
  handleCall: (call: InboundCall) => void;
  /** Returns the latest calls, oldest first. */
  getCallRecords: () => CallRecord[];
  clearTimers: () => void;
}

export function createNaoqiRuntime(
  robot: SimulatedRobot,
  faults: CommandFaults,
  options: NaoqiOptions,
): NaoqiRuntime {
  const timers = createTimerGroup();
  const callRecords: CallRecord[] = [];

  function handleCall(call: InboundCall): void {
    const { endpoint, name, args } = call;
    callRecords.push({ endpoint, name, args, receivedAtMs: performance.now() });
    if (callRecords.length > MAX_CALL_RECORD_COUNT) callRecords.shift();
    if (options.blockedMethods?.includes(name)) return call.onDispatch();

    const invocation = resolveInvocation(call);
    const { command, faultName = command?.name } = invocation;
    if (command) robot.commandLog.recordCommand(command.name, command.payload);
    const fault = faultName && faults.getFault(faultName);
    if (fault?.type === 'drop') return;
    timers.runAfter(fault?.type === 'delay' ? fault.delayMs : 0, () => {
      executeWithFault(invocation, fault).then(call.onResult, (error: Error) =>
        call.onError(error.message),
      );
      call.onDispatch();
    });
  }

  return {
    directory: createServiceDirectory(robot, timers, options),
    handleCall,
    getCallRecords: () => [...callRecords],
    clearTimers: timers.clearTimers,
  };
}

function resolveInvocation({ name, args, createInvocation }: InboundCall): Invocation {
  try {
    if (!createInvocation) throw new Error(`Unknown method=${name}`);
    return createInvocation(args);
  } catch (error) {
    return { execute: () => Promise.reject(error) };
  }
}

async function executeWithFault(invocation: Invocation, fault?: CommandFault): Promise<unknown> {
  if (fault?.type === 'refuse') throw new Error(fault.refusalText ?? DEFAULT_REFUSAL_TEXT);
  return fault?.type === 'malformed' ? MALFORMED_RESULT : invocation.execute();
}
