import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { summarizeAction } from '../../../format/routines/actions';
import { summarizeCondition } from '../../../format/routines/conditions';
import { isClockTrigger, summarizeTrigger } from '../../../format/routines/triggers';
import type { RoutineDraft } from '../../../protocol/routineTypes';
import type { Form } from '../../hooks/useForm';
import { CooldownCard } from './CooldownCard';
import { ForecastNotice } from './ForecastNotice';
import { MAX_ACTION_COUNT, MAX_CONDITION_COUNT } from './limits';
import { PartSection } from './PartSection';
import { PreviewCard } from './PreviewCard';
import { actionSheets, conditionSheets, triggerSheets } from './sheets/sheetsByType';

interface DraftSectionsProps {
  form: Form<RoutineDraft>;
  /** Whether the saved routine is paused or switched off. */
  isInactive: boolean;
}

export function DraftSections({ form, isInactive }: DraftSectionsProps): ReactNode {
  const { t } = useTranslation();
  const { trigger, conditions, actions, cooldownMin } = form.values;
  const usesForecast = [trigger, ...conditions].some(
    (part) => part?.type === 'rain' || part?.type === 'forecast_temperature',
  );
  return (
    <>
      {usesForecast && <ForecastNotice />}
      <PartSection
        label={t('routines.editor.when')}
        addLabel={t('routines.editor.addTrigger')}
        question={t('routines.editor.triggerQuestion')}
        iconColor="info"
        sheetsByType={triggerSheets}
        summarize={summarizeTrigger}
        parts={trigger ? [trigger] : []}
        maxCount={1}
        onChange={([part]) => void form.setFieldValue('trigger', part)}
        getPartError={() => form.getError('trigger')}
        emptyError={form.getError('trigger')}
      />
      <PartSection
        label={t('routines.editor.conditions')}
        addLabel={t('routines.editor.addCondition')}
        question={t('routines.editor.conditionQuestion')}
        iconColor="info"
        sheetsByType={conditionSheets}
        summarize={summarizeCondition}
        parts={conditions}
        maxCount={MAX_CONDITION_COUNT}
        onChange={(parts) => void form.setFieldValue('conditions', parts)}
        getPartError={(index) => form.getError(`conditions.${index}`)}
      />
      <PartSection
        label={t('routines.editor.then')}
        addLabel={t('routines.editor.addAction')}
        question={t('routines.editor.actionQuestion')}
        iconColor="accent"
        sheetsByType={actionSheets}
        summarize={summarizeAction}
        parts={actions}
        maxCount={MAX_ACTION_COUNT}
        onChange={(parts) => void form.setFieldValue('actions', parts)}
        getPartError={(index) => form.getError(`actions.${index}`)}
        emptyError={form.getError('actions')}
      />
      {trigger && !isClockTrigger(trigger) && (
        <CooldownCard
          cooldownMin={cooldownMin}
          onChange={(value) => void form.setFieldValue('cooldownMin', value)}
        />
      )}
      {trigger && (
        <PreviewCard isInactive={isInactive} trigger={trigger} cooldownMin={cooldownMin} />
      )}
    </>
  );
}
