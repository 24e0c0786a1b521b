import { t } from 'i18next';
import { array, mixed, object } from 'yup';
import { MAX_NAME_LENGTH } from '../../../app/fieldSchemas';
import type { Routine, RoutineDraft } from '../../../protocol/routineTypes';

const DEFAULT_COOLDOWN_MIN = 10;

/** Each part is validated by its own sheet, so the draft only has to be complete. */
export const draftSchema = object({
  trigger: mixed().required(() => t('routines.editor.triggerRequired')),
  actions: array().min(1, () => t('problems.routine_has_no_action')),
});

export function createDraft(fields: Partial<RoutineDraft> = {}): RoutineDraft {
  return {
    name: t('routines.editor.defaultName'),
    trigger: null,
    conditions: [],
    actions: [],
    cooldownMin: DEFAULT_COOLDOWN_MIN,
    ...fields,
  };
}

export function toDraft({
  name,
  trigger,
  conditions,
  actions,
  cooldownMin,
}: Routine): RoutineDraft {
  return { name, trigger, conditions, actions, cooldownMin };
}

export function createCopy(routine: Routine): RoutineDraft {
  const maxLength = MAX_NAME_LENGTH - t('routines.editor.copyName', { name: '' }).length;
  // Cut between code points, as the server refuses half of a surrogate pair.
  const name = routine.name.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
  return { ...toDraft(routine), name: t('routines.editor.copyName', { name }) };
}
