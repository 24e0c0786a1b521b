import { isDeepStrictEqual } from 'node:util';
import type { Clock } from '../src/clock.js';
import { createDeviceLink, type DeviceIdentity } from './deviceLink.js';
import * as firmware from './firmware.js';
import type { DeviceCommand, DeviceConfig, FirmwareState, OutputState } from './firmware.js';

export type Readings = Record<string, number>;

interface DeviceSwitches {
  /** Stays connected, but publishes nothing and executes no command. */
  isSilent: boolean;
  /** Executes commands and reports its status, but sends no ack. */
  isDroppingAcks: boolean;
  /** Keeps reporting, but neither executes nor acks commands. */
  isIgnoringCommands: boolean;
}

export interface SimulatedDeviceOptions extends DeviceIdentity {
  clock: Clock;
  /** Supplies the readings of each report. Without it, only forced readings are reported. */
  readSensors?: (outputState: OutputState) => Readings;
  /** Reports at this interval when it is shorter than the configured `heartbeatSec`. */
  reportIntervalSec?: number;
  initialState?: FirmwareState;
  switches?: Partial<DeviceSwitches>;
}

/** Methods that publish resolve once the broker has accepted the messages. */
export interface SimulatedDevice {
  serial: string;
  getOutputState(): OutputState;
  getState(): FirmwareState & DeviceSwitches & { readings: Readings; forcedReadings: Readings };
  /** Every message that arrived on /cmd, oldest first, whether or not it was executed. */
  getReceivedCommands(): DeviceCommand[];
  /** Applies the run timers at the clock's time, then publishes telemetry if a report is due. */
  tick(): Promise<void>;
  /** Publishes `readings`, or by default the sensors' readings, at the clock's time. */
  publishTelemetry(readings?: Readings): Promise<void>;
  setSwitches(switches: Partial<DeviceSwitches>): void;
  /** Overrides `metric` from the next tick on; a `value` of null ends the override. */
  forceReading(metric: string, value: number | null): void;
  setFault(fault: string | null): Promise<void>;
  /** Operates the switch on the device itself. */
  switchLocally(outputState: 'on' | 'off'): Promise<void>;
  /** Drops the connection, which triggers `off_on_loss`. */
  close(): Promise<void>;
  /** Connects again after `close`, with its state intact. */
  reconnect(): Promise<void>;
}

/** Resolves once the device is subscribed and has published its first status. */
export async function startSimulatedDevice(
  options: SimulatedDeviceOptions,
): Promise<SimulatedDevice> {
  const { serial, clock, readSensors, reportIntervalSec = Infinity } = options;
  const switches: DeviceSwitches = {
    isSilent: false,
    isDroppingAcks: false,
    isIgnoringCommands: false,
    ...options.switches,
  };
  const forcedReadings: Readings = {};
  const receivedCommands: DeviceCommand[] = [];
  const getNowMs = (): number => clock.now().getTime();
  let state = options.initialState ?? firmware.FACTORY_STATE;
  /** Null makes a report due at the next tick. */
  let lastReportMs: number | null = null;

  const link = createDeviceLink(options, {
    onConnect: publishStatus,
    onConnectionLoss(): void {
      state = firmware.applyConnectionLoss(state);
    },
    onMessage(channel, payload): void {
      if (channel === 'cmd') return handleCommand(payload as DeviceCommand);
      state = { ...state, config: payload as DeviceConfig };
      void publishStatus();
    },
  });

  async function publishStatus(): Promise<void> {
    lastReportMs = null;
    if (!switches.isSilent) await link.publish('status', firmware.getStatusPayload(state));
  }

  async function updateState(nextState: FirmwareState): Promise<void> {
    const previousStatus = firmware.getStatusPayload(state);
    state = nextState;
    if (!isDeepStrictEqual(previousStatus, firmware.getStatusPayload(state))) await publishStatus();
  }

  function handleCommand(command: DeviceCommand): void {
    receivedCommands.push(command);
    if (switches.isSilent || switches.isIgnoringCommands) return;
    const result = firmware.applyCommand(state, command, getNowMs());
    if (result.ack && !switches.isDroppingAcks) void link.publish('ack', result.ack);
    void updateState(result.state);
  }

  function getReadings(): Readings {
    return { ...readSensors?.(state.outputState), ...forcedReadings };
  }

  async function publishTelemetry(readings = getReadings()): Promise<void> {
    if (switches.isSilent) return;
    lastReportMs = getNowMs();
    await link.publish('telemetry', { serial, ts: Math.floor(lastReportMs / 1000), readings });
  }

  await link.connect();
  return {
    serial,
    getOutputState: () => state.outputState,
    getState: () => ({ ...state, ...switches, readings: getReadings(), forcedReadings }),
    getReceivedCommands: () => [...receivedCommands],
    async tick(): Promise<void> {
      await updateState(firmware.applyTimers(state, getNowMs()));
      const intervalMs = Math.min(reportIntervalSec, state.config.heartbeatSec) * 1000;
      if (lastReportMs === null || getNowMs() - lastReportMs >= intervalMs)
        await publishTelemetry();
    },
    publishTelemetry,
    setSwitches(changes): void {
      const wasSilent = switches.isSilent;
      Object.assign(switches, changes);
      if (wasSilent && !switches.isSilent) void publishStatus();
    },
    forceReading(metric, value): void {
      if (value === null) delete forcedReadings[metric];
      else forcedReadings[metric] = value;
      lastReportMs = null;
    },
    setFault: (fault) => updateState({ ...state, fault }),
    switchLocally: (outputState) =>
      updateState(
        outputState === 'on' ? firmware.switchOn(state, getNowMs()) : firmware.switchOff(state),
      ),
    close: () => link.disconnect(),
    reconnect: () => link.connect(),
  };
}
