import { expect, test } from 'vitest';
import { replayReadings } from '../../src/routines/triggers/replay.js';
import { createDryTrigger } from '../support/testRoutines.js';

const toInstant = (minute) => new Date(minute * 60_000);

/** `values` has one entry a minute, null for silence. Returns the minutes at which the trigger fires. */
function listFiringMinutes(values, { cooldownMin = 0, ...fields } = {}) {
  const rule = {
    trigger: createDryTrigger({ id: 'probe' }, fields),
    cooldownMin,
    heartbeatSec: 60,
  };
  const readings = values.flatMap((value, minute) =>
    value === null ? [] : { value, at: toInstant(minute) },
  );
  return replayReadings(rule, readings, toInstant(values.length - 1)).map(
    ({ at }) => at.getTime() / 60_000,
  );
}

test.each([
  ['< is strict', [25, 24.9], {}, [1]],
  ['> is strict', [25, 25.1], { operator: '>' }, [1]],
  ['= compares at display precision', [25.06, 25.04], { operator: '=' }, [1]],
  [
    'a crossing needs a reading on the other side',
    [22, 22, 30, 22],
    { operator: 'crosses_below' },
    [3],
  ],
  ['the limit itself is the other side', [25, 26], { operator: 'crosses_above' }, [1]],
  ['a trigger does not fire again before it clears', [22, 22, 22, 30, 22], {}, [0, 4]],
  ['a reading that clears restarts the hold', [22, 22, 30, 22, 22, 22], { holdMin: 2 }, [5]],
  ['a hold can end between readings', [22, null, null, 30], { holdMin: 2 }, [2]],
  ['a hold does not end on a stale reading', [22, null, null, null], { holdMin: 3 }, []],
  ['a stale gap does not re-arm', [22, null, null, null, 22], {}, [0]],
  [
    'a match in the cooldown fires when that ends',
    [22, 30, 22, 22, 22],
    { cooldownMin: 4 },
    [0, 4],
  ],
  ['a match that clears in the cooldown is dropped', [22, 30, 22, 30, 30], { cooldownMin: 4 }, [0]],
])('%s', (_title, values, fields, expectedMinutes) => {
  expect(listFiringMinutes(values, fields)).toEqual(expectedMinutes);
});
