/** The run log entries that the routine engine would have written for the timeline. */
import { createActionRecord } from '../../src/routines/runs/insertRun.js';
import type { Action, Condition } from '../../src/routines/schemas/definition.js';
import type {
  ActionRecord,
  ConditionCheck,
  Outcome,
  TriggerRecord,
} from '../../src/routines/schemas/run.js';
import { DEVICES } from './layout.js';
import type { DemoRoutine } from './routines.js';
import type { SeededSite } from './seedSite.js';
import type { OutputRun, RoutineKey, RoutineOccurrence } from './timeline.js';

const RAIN_DUE_MM = 8;
const OK: Outcome = { status: 'ok', reason: null };
const SKIPPED: Outcome = { status: 'skipped', reason: null };
const OFFLINE: Outcome = { status: 'failed', reason: 'offline' };
const TRIGGER_OBSERVATIONS: Partial<Record<RoutineKey, Omit<TriggerRecord, 'definition'>>> = {
  waterWhenDry: { deviceName: DEVICES.soilProbe.name, value: 24.9 },
  frostWatch: { deviceName: null, value: 1.2 },
};

interface RunRecord {
  trigger: TriggerRecord;
  conditions: ConditionCheck[];
  actions: ActionRecord[];
}

function createRainCheck(definition: Condition, isRainDue: boolean): ConditionCheck {
  const unusedFields = {
    deviceName: null,
    outputState: null,
    localTime: null,
    unknownReason: null,
  };
  return { ...unusedFields, definition, value: isRainDue ? RAIN_DUE_MM : 0, isMet: !isRainDue };
}

function recordAction(
  site: SeededSite,
  action: Action,
  occurrence: RoutineOccurrence,
): ActionRecord {
  const getName = (deviceId: string): string =>
    Object.values(DEVICES).find((device) => site.getDeviceId(device) === deviceId)?.name ?? '';
  const findRun = (deviceId: string): OutputRun | undefined =>
    occurrence.outputRuns.find(({ device }) => site.getDeviceId(device) === deviceId);
  if (occurrence.exception === 'rain_due') return createActionRecord(action, SKIPPED, getName);

  const isOffline = action.type === 'command' && !findRun(action.deviceId);
  const record = createActionRecord(action, isOffline ? OFFLINE : OK, getName);
  if (record.type !== 'sequence') return record;
  const steps = record.steps.map((step) => ({
    ...step,
    ...OK,
    startedAt: findRun(step.deviceId)?.startedAt.toISOString() ?? null,
    endsAt: findRun(step.deviceId)?.endedAt?.toISOString() ?? null,
  }));
  return { ...record, steps };
}

export function createRunRecord(
  site: SeededSite,
  routine: DemoRoutine,
  occurrence: RoutineOccurrence,
): RunRecord {
  const isRainDue = occurrence.exception === 'rain_due';
  return {
    trigger: {
      definition: routine.trigger,
      deviceName: null,
      value: null,
      ...TRIGGER_OBSERVATIONS[routine.key],
    },
    conditions: routine.conditions.map((condition) => createRainCheck(condition, isRainDue)),
    actions: routine.actions.map((action) => recordAction(site, action, occurrence)),
  };
}
