import type { Schemas } from './types';

export type Routine = Schemas['Routine'];
export type Trigger = Schemas['RoutineTrigger'];
export type Condition = Schemas['RoutineCondition'];
export type Action = Schemas['RoutineAction'];
export type RoutineRun = Schemas['RoutineRun'];
export type ConditionCheck = Schemas['ConditionCheck'];
export type ActionOutcome = Schemas['ActionOutcome'];

export type TriggerOf<Type> = Extract<Trigger, { type: Type }>;
export type ConditionOf<Type> = Extract<Condition, { type: Type }>;
export type ActionOf<Type> = Extract<Action, { type: Type }>;

export type RoutineDefinition = Pick<
  Routine,
  'name' | 'trigger' | 'conditions' | 'actions' | 'cooldownMin'
>;

/** A routine in the editor, which may not have its trigger yet. */
export type RoutineDraft = Omit<RoutineDefinition, 'trigger'> & { trigger: Trigger | null };
