import * as editorStrings from './routineEditor';
import * as wordingStrings from './routineWording';

export const routines = {
  ...editorStrings,
  ...wordingStrings,
  newRoutine: 'New routine',
  emptyTitle: 'Put the daily jobs on autopilot',
  emptyMessage: 'Water when the soil is dry, feed on time, or get a warning before a frost.',
  emptyViewerTitle: 'No routines yet',
  emptyViewerMessage: 'Routines that an Owner or Operator sets up will show here.',
  neverRan: "Hasn't run yet",
  off: 'Off',
  nextRun: 'Next run {{time}}',
  pausedUntil: 'Paused until {{time}}',
  dayAndTime: '{{day}} at {{time}}',
  removedDevice: 'Removed device',
  unnamedDevice: 'a device',
  log: {
    title: 'Run log',
    open: 'Run log of {{name}}. {{summary}}',
    edit: 'Open routine',
    emptyTitle: 'No runs yet',
    emptyMessage: 'Every run will show here, with what started it and what each device did.',
    test: 'Test',
    manual: 'By hand',
    testedBy: 'Tested by {{name}}',
    runBy: 'Run by {{name}}',
    formerMember: 'Former member',
    conditionsIgnored: "The conditions weren't checked",
    nothingSwitched: 'Nothing was switched',
    runNow: 'Run now',
    runNowTitle: 'Run “{{name}}” now?',
    runNowMessage:
      'This does all of the following once, even what already worked, without checking the conditions.',
  },
};

export const routineProblems = {
  routine_device_not_found: 'This device is no longer on this site. Choose another.',
  routine_device_has_no_output: "This device can't be switched. Choose another.",
  routine_device_lacks_metric: "This device doesn't measure that. Choose another.",
  routine_value_out_of_range: "The sensor can't read this value. Check the limit.",
  routine_exceeds_max_run:
    'This is longer than the device may run. Shorten it, or raise the limit in its fail-safe settings.',
  routine_has_no_action: 'Add at least one action',
  device_routine_limit_reached: 'This device is already in 20 routines. Remove it from one first.',
  site_routine_limit_reached: 'This site has as many routines as it can hold. Delete one first.',
};
