import { z } from 'zod';
import { idSchema, instantSchema, nameSchema } from '../../http/schemas.js';
import { actionSchema, conditionSchema, triggerSchema } from './definition.js';
import { runResultSchema, runSchema, sequencePhaseSchema } from './run.js';

const DEFAULT_COOLDOWN_MIN = 10;
const MAX_COOLDOWN_MIN = 7 * 24 * 60;
const MAX_CONDITION_COUNT = 10;
const MAX_ACTION_COUNT = 20;

const editableFields = {
  name: nameSchema,
  enabled: z.boolean(),
  trigger: triggerSchema,
  conditions: z.array(conditionSchema).max(MAX_CONDITION_COUNT),
  actions: z.array(actionSchema).min(1).max(MAX_ACTION_COUNT),
  cooldownMin: z.int().min(0).max(MAX_COOLDOWN_MIN),
};

export const routineChangesSchema = z.object(editableFields).partial();

export const routineRequestSchema = z.object({
  ...editableFields,
  siteId: idSchema,
  enabled: editableFields.enabled.default(true),
  conditions: editableFields.conditions.default([]),
  cooldownMin: editableFields.cooldownMin.default(DEFAULT_COOLDOWN_MIN),
});

export const testRequestSchema = routineRequestSchema
  .pick({ siteId: true, name: true, actions: true })
  .extend({ routineId: idSchema.optional().describe('The saved routine whose log gets the run') });

const disabledReasonSchema = z
  .object({
    type: z.enum([
      'trigger_device_removed',
      'condition_device_removed',
      'sequence_pump_removed',
      'last_action_removed',
    ]),
    deviceName: z.string(),
  })
  .meta({ id: 'RoutineDisabledReason' });

const waitSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('hold'), since: instantSchema, until: instantSchema }),
    z.object({ type: z.literal('cooldown'), until: instantSchema }),
    z.object({ type: z.literal('stale_sensor'), lastReadingAt: instantSchema.nullable() }),
    z.object({ type: z.literal('clear') }),
    z.object({ type: z.literal('conditions') }),
    z.object({ type: z.literal('forecast') }),
  ])
  .meta({ id: 'RoutineWait' });

const sequenceProgressSchema = z
  .object({
    runId: idSchema,
    phase: sequencePhaseSchema,
    stepIndex: z.int(),
    stepCount: z.int(),
    deviceName: z.string().describe('The valve of the current step'),
    stepStartedAt: z.iso.datetime().nullable(),
    stepEndsAt: z.iso.datetime().nullable(),
    isStopping: z.boolean().describe('Whether the sequence is ending early'),
  })
  .meta({ id: 'SequenceProgress' });

export const routineSchema = z
  .object({
    id: idSchema,
    siteId: idSchema,
    ...editableFields,
    actions: z.array(actionSchema).describe('Empty once the device of the last action is removed'),
    createdBy: idSchema.nullable(),
    pausedUntil: instantSchema.nullable(),
    disabledReason: z.union([disabledReasonSchema, z.null()]),
    lastRunAt: instantSchema.nullable(),
    lastResult: z.union([runResultSchema, z.null()]),
    lastRun: z.union([runSchema, z.null()]).describe('The newest run that is not a test'),
    nextRunAt: instantSchema.nullable().describe('For an enabled time or sun trigger'),
    waitingFor: z.union([waitSchema, z.null()]).describe('For an active sensor or weather trigger'),
    sequenceProgress: z.union([sequenceProgressSchema, z.null()]),
  })
  .meta({ id: 'Routine' });

export const previewSchema = z
  .object({
    nextRuns: z.array(instantSchema).describe('Up to three, for a time or sun trigger'),
    replay: z
      .object({
        from: instantSchema,
        to: instantSchema,
        points: z
          .array(z.object({ at: instantSchema, min: z.number(), avg: z.number(), max: z.number() }))
          .describe('One for each hour that has readings'),
        firingCount: z.int(),
        firings: z
          .array(z.object({ at: instantSchema, value: z.number() }))
          .describe('The newest 300 at most'),
      })
      .nullable()
      .describe('For a sensor trigger'),
  })
  .meta({ id: 'RoutinePreview' });

export type RoutineRequest = z.infer<typeof routineRequestSchema>;
export type RoutineChanges = z.infer<typeof routineChangesSchema>;
export type DisabledReason = z.infer<typeof disabledReasonSchema>;
export type Wait = z.infer<typeof waitSchema>;
export type SequenceProgress = z.infer<typeof sequenceProgressSchema>;
export type Routine = z.infer<typeof routineSchema>;
export type Preview = z.infer<typeof previewSchema>;
