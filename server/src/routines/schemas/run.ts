import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/schemas.js';
import { conditionSchema, routineCommandSchema, triggerSchema } from './definition.js';

export const runResultSchema = z
  .enum(['ok', 'partial', 'failed', 'blocked', 'skipped', 'missed', 'stopped'])
  .meta({ id: 'RunResult' });

export const sequencePhaseSchema = z
  .enum(['opening', 'starting_pump', 'watering', 'stopping_pump', 'closing'])
  .meta({ id: 'SequencePhase' });

const observationFields = {
  deviceName: z.string().nullable(),
  value: z
    .number()
    .nullable()
    .describe('The reading, the millimetres of rain, or the lowest or highest forecast °C'),
};

const triggerRecordSchema = z
  .object({ definition: triggerSchema, ...observationFields })
  .meta({ id: 'TriggerRecord' });

export const conditionCheckSchema = z
  .object({
    definition: conditionSchema,
    ...observationFields,
    isMet: z.boolean(),
    outputState: z.enum(['on', 'off']).nullable(),
    localTime: z.string().nullable().describe('HH:MM, for a time window'),
    unknownReason: z
      .enum(['stale_sensor', 'offline', 'device_removed', 'no_forecast'])
      .nullable()
      .describe('Why no current value was available'),
  })
  .meta({ id: 'ConditionCheck' });

const outcomeReasonSchema = z
  .enum([
    'offline',
    'fault',
    'estopped',
    'locked_out',
    'device_removed',
    'timeout',
    'rejected_by_device',
    'cancelled_by_stop',
    'broker_unavailable',
    'longer_run_in_progress',
    'already_running',
    'in_sequence',
    'switched_off',
    'interrupted',
    'stop_unconfirmed',
    'shortened',
    'max_run_too_short',
    'missed',
    'stopped',
  ])
  .meta({ id: 'OutcomeReason' });

const outcomeFields = {
  status: z
    .enum(['pending', 'running', 'ok', 'partial', 'failed', 'blocked', 'skipped'])
    .meta({ id: 'OutcomeStatus' }),
  reason: z.union([outcomeReasonSchema, z.null()]),
};

const commandOutcomeSchema = z
  .object({
    type: z.literal('command'),
    deviceId: idSchema,
    deviceName: z.string(),
    action: routineCommandSchema,
    durationMin: z.int().nullable(),
    commandId: idSchema.nullable(),
    ...outcomeFields,
  })
  .meta({ id: 'DeviceActionOutcome' });

const stepOutcomeSchema = z
  .object({
    deviceId: idSchema,
    deviceName: z.string(),
    durationMin: z.int(),
    startedAt: z.iso.datetime().nullable(),
    endsAt: z.iso.datetime().nullable().describe('Planned while running, actual afterwards'),
    ...outcomeFields,
  })
  .meta({ id: 'SequenceStepOutcome' });

const sequenceOutcomeSchema = z
  .object({
    type: z.literal('sequence'),
    pumpDeviceId: idSchema.nullable(),
    pumpName: z.string().nullable(),
    steps: z.array(stepOutcomeSchema),
    ...outcomeFields,
    reasonDeviceName: z.string().nullable().describe('The device that `reason` is about'),
  })
  .meta({ id: 'SequenceOutcome' });

const notifyOutcomeSchema = z
  .object({ type: z.literal('notify'), message: z.string(), ...outcomeFields })
  .meta({ id: 'NotifyOutcome' });

export const runSchema = z
  .object({
    id: idSchema,
    routineId: idSchema.nullable(),
    source: z.enum(['trigger', 'manual', 'test']),
    userName: z.string().nullable().describe('Who started a manual run or a test'),
    at: instantSchema.describe('When the run was due'),
    finishedAt: instantSchema.nullable(),
    result: z.union([runResultSchema, z.null()]).describe('Null while the run is in progress'),
    skipReason: z.enum(['condition', 'no_sun_event']).nullable(),
    trigger: z.union([triggerRecordSchema, z.null()]).describe('Null unless source is trigger'),
    conditions: z.array(conditionCheckSchema),
    actions: z.array(
      z
        .discriminatedUnion('type', [
          commandOutcomeSchema,
          notifyOutcomeSchema,
          sequenceOutcomeSchema,
        ])
        .meta({ id: 'ActionOutcome' }),
    ),
  })
  .meta({ id: 'RoutineRun' });

export type TriggerRecord = z.infer<typeof triggerRecordSchema>;
export type ConditionCheck = z.infer<typeof conditionCheckSchema>;
export type OutcomeReason = z.infer<typeof outcomeReasonSchema>;
export type Outcome = Pick<CommandActionRecord, 'status' | 'reason'>;
export type CommandActionRecord = z.infer<typeof commandOutcomeSchema>;

/** A step as stored. The API omits the fields below. */
export interface StepRecord extends z.infer<typeof stepOutcomeSchema> {
  /** From when the sequence asks the valve to open until it no longer needs it open. */
  isOpen: boolean;
  startCommandId: string | null;
  stopCommandId: string | null;
}

/** A sequence as stored: its outcome so far, and the state of its execution. */
export interface SequenceRecord extends z.infer<typeof sequenceOutcomeSchema> {
  steps: StepRecord[];
  phase: z.infer<typeof sequencePhaseSchema>;
  /** The step whose valve was opened last; -1 before the first. */
  stepIndex: number;
  pumpStartCommandId: string | null;
  /** The pump's newest command as the sequence knows it. Any other one is an interruption. */
  pumpLastCommandId: string | null;
}

export type ActionRecord =
  CommandActionRecord | z.infer<typeof notifyOutcomeSchema> | SequenceRecord;
