import type { ReactNode } from 'react';
import { useRoutineContext } from '../../../app/routineContext';
import { summarizeOutcome } from '../../../format/routines/outcomes';
import type { ActionOutcome } from '../../../protocol/routineTypes';
import { DetailRow } from './DetailRow';
import { statusIcons } from './statusIcons';

export function OutcomeRows({ outcomes }: { outcomes: ActionOutcome[] }): ReactNode {
  const context = useRoutineContext();
  return outcomes
    .flatMap((outcome) => summarizeOutcome(context, outcome))
    .map(({ status, isStep, ...text }, index) => (
      <DetailRow key={index} icon={statusIcons[status]} isIndented={isStep} {...text} />
    ));
}
