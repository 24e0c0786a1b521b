import { addSeconds } from '../../src/clock.js';
import type { Transaction } from '../../src/database/database.js';
import { toJsonb } from '../../src/database/sqlFragments.js';
import { createRoutine } from '../../src/routines/editRoutines.js';
import { createFailureAlert, createNotification } from '../../src/routines/runs/runAlerts.js';
import type { StoredRun } from '../../src/routines/runs/runState.js';
import { defineRoutines, type DemoRoutine } from './routines.js';
import { createRunRecord } from './runRecords.js';
import { seedAlerts, type PastAlert } from './seedAlerts.js';
import type { SeededSite } from './seedSite.js';
import type { RoutineKey, RoutineOccurrence, Timeline } from './timeline.js';

const COOLDOWN_MIN = 10;
const EXCEPTION_RESULTS = { rain_due: 'skipped', feeder_offline: 'partial' } as const;

/** The alerts that the engine raises for a run: its notifications, and its failure. */
function listRunAlerts(run: StoredRun): PastAlert[] {
  const notifications = run.actions.flatMap((action) =>
    action.type === 'notify' ? createNotification(run, action.message) : [],
  );
  const failure = run.result && createFailureAlert(run, run.result);
  return [...notifications, ...(failure ? [failure] : [])].map(
    ({ routineId, severity, causeKey, details }) => ({
      routineId,
      severity,
      causeKey,
      details,
      at: run.at,
      resolvedAt: run.at,
    }),
  );
}

async function seedRuns(
  transaction: Transaction,
  site: SeededSite,
  routine: DemoRoutine & { id: string },
  occurrences: RoutineOccurrence[],
): Promise<void> {
  const rows = occurrences.map((occurrence) => {
    const { at, exception, outputRuns } = occurrence;
    const record = createRunRecord(site, routine, occurrence);
    const sequenceEndedAt = routine.key === 'dawnIrrigation' ? outputRuns.at(-1)?.endedAt : null;
    return {
      siteId: site.siteId,
      routineId: routine.id,
      routineName: routine.name,
      source: 'trigger' as const,
      at,
      trigger: toJsonb(record.trigger),
      conditions: toJsonb(record.conditions),
      actions: toJsonb(record.actions),
      skipReason: exception === 'rain_due' ? ('condition' as const) : null,
      result: exception ? EXCEPTION_RESULTS[exception] : ('ok' as const),
      finishedAt: sequenceEndedAt ?? addSeconds(at, 1),
    };
  });
  const runs = await transaction
    .insertInto('routineRuns')
    .values(rows)
    .returningAll()
    .$castTo<StoredRun>()
    .execute();
  await seedAlerts(transaction, site, runs.flatMap(listRunAlerts));
}

/** Creates the routines, scheduled from `now`, with their run logs. Returns their ids. */
export async function seedRoutines(
  transaction: Transaction,
  site: SeededSite,
  timeline: Timeline,
  now: Date,
): Promise<Map<RoutineKey, string>> {
  const common = {
    siteId: site.siteId,
    cooldownMin: COOLDOWN_MIN,
    createdBy: site.getUserId('owner'),
  };
  const routineIds = new Map<RoutineKey, string>();
  for (const { key, ...definition } of defineRoutines(site)) {
    const id = await createRoutine(transaction, { ...common, ...definition }, now);
    const occurrences = timeline.occurrences
      .filter(({ routineKey }) => routineKey === key)
      .sort((left, right) => Number(left.at) - Number(right.at));
    await seedRuns(transaction, site, { ...definition, key, id }, occurrences);
    routineIds.set(key, id);
  }
  return routineIds;
}
