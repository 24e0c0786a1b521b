import { timeOutCommands } from '../commands/commandTimeouts.js';
import { reissueStops } from '../commands/reissueStops.js';
import { stopOverruns } from '../safety/overruns.js';
import type { ScheduledTask } from './tasks.js';

export const commandSchedule: ScheduledTask[] = [
  { name: 'time_out_commands', run: ({ database }, { now }) => timeOutCommands(database, now) },
  {
    name: 'stop_overruns',
    async run({ database }, { now, isControlCurrent }): Promise<void> {
      // After an outage, the report that the run ended may still be on its way.
      if (isControlCurrent) await stopOverruns(database, now);
    },
  },
  { name: 'reissue_stops', run: ({ database }, { now }) => reissueStops(database, now) },
];
