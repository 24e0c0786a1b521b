/** What the entry points call when something outside this module affects routines. */
export { detachDevicesFromRoutines } from './detachDevices.js';
export { interruptSequences } from './sequences/interruptSequences.js';
export { rescheduleSiteRoutines } from './triggers/reschedule.js';
export { evaluateSensorTriggers } from './triggers/sensorTriggers.js';
