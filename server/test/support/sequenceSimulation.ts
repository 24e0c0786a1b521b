import * as firmware from '../../dev/firmware.js';
import {
  applyAck,
  applyIssuedCommand,
  applyReportedState,
} from '../../src/commands/outputState.js';
import { createActionRecord } from '../../src/routines/runs/insertRun.js';
import { findRunStep } from '../../src/routines/runs/runSteps.js';
import { recordSequenceCommand } from '../../src/routines/sequences/sequenceState.js';

const HEARTBEAT_SEC = 60;
const TIMEOUT_SEC = 15;

function createDevice(deviceId, maxRunDurationMin) {
  const config = { ...firmware.FACTORY_STATE.config, maxRunDurationMin };
  const state = {
    isOn: false,
    changedAt: null,
    latchedAt: null,
    runEndsAt: null,
    newestCommandId: null,
  };
  return {
    firmwareState: { ...firmware.FACTORY_STATE, config },
    /** Messages in transit, which each link delivers in order. */
    downlink: [],
    uplink: [],
    output: {
      deviceId,
      name: deviceId,
      hasOutput: true,
      status: 'online',
      lockoutAlertId: null,
      lastSeenAt: new Date(0),
      newestCommand: null,
      state,
    },
  };
}

/**
 * Runs the server's run engine against the reference firmware, second by second and without a
 * database. `links[n]` gives the delays and losses of the nth command and of its answers.
 * Calls `observe` each second with the ids of the devices that are on, and returns the run.
 */
export function simulateSequence({ valves, links, outage, stopAtSec, durationSec }, observe) {
  const steps = valves.map(({ durationMin }, index) => ({
    deviceId: `valve${index}`,
    durationMin,
  }));
  const maxRunDurations = new Map([
    ['pump', null],
    ...valves.map((valve, index) => [`valve${index}`, valve.maxRunDurationMin]),
  ]);
  const devices = new Map(
    [...maxRunDurations].map(([id, maxRunMin]) => [id, createDevice(id, maxRunMin)]),
  );
  const outputs = new Map([...devices].map(([id, { output }]) => [id, output]));
  const commands = new Map();
  const action = createActionRecord(
    { type: 'sequence', pumpDeviceId: 'pump', steps },
    { status: 'pending', reason: null },
    String,
  );
  let run = { at: new Date(0), actions: [action], result: null, cancellation: null };

  function issueCommand(request, second) {
    const { output, downlink } = devices.get(request.deviceId);
    const link = links[commands.size % links.length];
    const command = {
      ...{ ...request, id: `command${commands.size}`, durationMin: request.durationMin ?? null },
      ...{ status: 'sent', failure: null, ackAt: null, sentAt: new Date(second * 1000) },
      deadlineAt: new Date((second + TIMEOUT_SEC) * 1000),
    };
    commands.set(command.id, command);
    Object.assign(output, {
      newestCommand: command,
      state: applyIssuedCommand(output.state, command),
    });
    const message = { ...request, id: command.id, expiresAt: second + TIMEOUT_SEC };
    if (!link.isCommandLost)
      downlink.push({ dueSec: second + link.commandDelaySec, message, link });
    run = { ...run, actions: [recordSequenceCommand(run.actions[0], command)] };
  }

  function runServer(second) {
    const now = new Date(second * 1000);
    for (const device of devices.values()) receiveReports(device, commands, now);
    for (const command of commands.values()) {
      if (command.status === 'sent' && command.deadlineAt <= now) command.status = 'timeout';
    }
    if (second >= stopAtSec) run = { ...run, cancellation: run.cancellation ?? 'stopped' };
    const context = { outputs, commands, maxRunDurations, otherSequences: [], now };
    for (let step = findRunStep(run, context); step; step = findRunStep(run, context)) {
      run = step.run;
      if (step.command) issueCommand(step.command, second);
    }
  }

  for (let second = 0; second <= durationSec; second++) {
    if (second < outage.startSec || second >= outage.startSec + outage.lengthSec) runServer(second);
    for (const device of devices.values()) runDevice(device, second);
    observe([...devices.keys()].filter((id) => devices.get(id).firmwareState.outputState === 'on'));
  }
  return run;
}

function runDevice(device, second) {
  function setState(nextState) {
    const hasSwitched = nextState.outputState !== device.firmwareState.outputState;
    if (hasSwitched) device.uplink.push({ dueSec: second, reportedState: nextState.outputState });
    device.firmwareState = nextState;
  }
  setState(firmware.applyTimers(device.firmwareState, second * 1000));
  while (device.downlink[0]?.dueSec <= second) {
    const { message, link } = device.downlink.shift();
    const { state, ack } = firmware.applyCommand(device.firmwareState, message, second * 1000);
    device.uplink.push({ dueSec: second + link.ackDelaySec, ack: link.isAckLost ? null : ack });
    setState(state);
  }
  if (second % HEARTBEAT_SEC === 0) device.uplink.push({ dueSec: second });
}

function receiveReports({ uplink, output }, commands, now) {
  while (uplink[0]?.dueSec * 1000 <= now.getTime()) {
    const { ack, reportedState } = uplink.shift();
    const isNewestAcked = Boolean(output.newestCommand?.ackAt);
    output.lastSeenAt = now;
    if (reportedState) {
      const unackedCommand = isNewestAcked ? null : output.newestCommand;
      output.state = applyReportedState(output.state, { reportedState, unackedCommand }, now);
    }
    if (!ack) continue;
    const command = commands.get(ack.id);
    if (command.status === 'sent') {
      Object.assign(
        command,
        ack.ok ? { status: 'acked' } : { status: 'failed', failure: 'rejected_by_device' },
      );
    }
    if (!ack.ok) continue;
    command.ackAt = now;
    output.state = applyAck(output.state, { command, isNewestAcked }, now);
  }
}
