import type { ReactNode } from 'react';
import { useRoutineContext } from '../../../app/routineContext';
import { summarizeAction } from '../../../format/routines/actions';
import type { Action } from '../../../protocol/routineTypes';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { getPartIcon } from './routineIcons';

/** What a confirmation is about to do, with the name of every device. */
export function ActionList({ actions }: { actions: Action[] }): ReactNode {
  const context = useRoutineContext();
  return (
    <ListCard>
      {actions.map((action, index) => (
        <ListRow
          key={index}
          hasIconTile
          icon={getPartIcon(context, action)}
          {...summarizeAction(context, action)}
        />
      ))}
    </ListCard>
  );
}
