import { randomUUID } from 'node:crypto';
import type { Insertable } from 'kysely';
import { addMinutes, addSeconds } from '../../src/clock.js';
import type { Transaction } from '../../src/database/database.js';
import type { Commands } from '../../src/database/schema.generated.js';
import { DEVICES } from './layout.js';
import { getRequired, type SeededSite } from './seedSite.js';
import { listOutputRuns, type OutputRun, type RoutineKey, type Timeline } from './timeline.js';

type CommandRow = Insertable<Commands> & { sentAt: Date };

function createCommand(
  site: SeededSite,
  run: Pick<OutputRun, 'device' | 'role'>,
  action: CommandRow['action'],
  sentAt: Date,
): CommandRow {
  return {
    id: randomUUID(),
    siteId: site.siteId,
    deviceId: site.getDeviceId(run.device),
    action,
    source: 'manual',
    userId: run.role ? site.getUserId(run.role) : null,
    status: 'acked',
    sentAt,
    deadlineAt: addSeconds(sentAt, 15),
    ackAt: addSeconds(sentAt, 0.4),
  };
}

function createManualCommands(site: SeededSite, run: OutputRun): CommandRow[] {
  const start = createCommand(site, run, 'on', run.startedAt);
  if (!run.endedAt) return [start];
  const stop = createCommand(site, run, 'off', run.endedAt);
  return [start, run.isEndedByFailSafe ? { ...stop, source: 'failsafe', userId: null } : stop];
}

function createRoutineCommand(site: SeededSite, run: OutputRun, routineId: string): CommandRow {
  const durationMin = (Number(run.endedAt) - Number(run.startedAt)) / 60_000;
  return {
    ...createCommand(site, run, 'on_for', run.startedAt),
    source: 'routine',
    routineId,
    durationMin,
  };
}

/** Stores the timeline's commands and output periods, and the outputs that are still on. */
export async function seedCommands(
  transaction: Transaction,
  site: SeededSite,
  timeline: Timeline,
  routineIds: Map<RoutineKey, string>,
): Promise<void> {
  const unansweredRun = { device: DEVICES.grainAuger, role: 'operator' } as const;
  const unansweredCommand = createCommand(
    site,
    unansweredRun,
    'on',
    addMinutes(timeline.endedAt, -1610),
  );
  const commands: CommandRow[] = [
    ...timeline.manualRuns.flatMap((run) => createManualCommands(site, run)),
    ...timeline.occurrences.flatMap(({ routineKey, outputRuns }) =>
      outputRuns.map((run) => createRoutineCommand(site, run, getRequired(routineIds, routineKey))),
    ),
    { ...unansweredCommand, status: 'timeout', ackAt: null },
  ];
  commands.sort((left, right) => Number(left.sentAt) - Number(right.sentAt));
  await transaction.insertInto('commands').values(commands).execute();

  const periods = listOutputRuns(timeline).map(({ device, startedAt, endedAt }) => ({
    deviceId: site.getDeviceId(device),
    startedAt,
    endedAt,
  }));
  await transaction.insertInto('outputPeriods').values(periods).execute();

  for (const { deviceId, startedAt } of periods.filter(({ endedAt }) => endedAt === null)) {
    const commandId = commands.findLast((command) => command.deviceId === deviceId)?.id;
    await transaction
      .updateTable('deviceOutputs')
      .set({
        isOn: true,
        changedAt: startedAt,
        runCommandId: commandId,
        newestCommandId: commandId,
      })
      .where('deviceId', '=', deviceId)
      .execute();
  }
}
