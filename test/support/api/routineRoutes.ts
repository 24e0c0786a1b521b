import { getTimeFromNow } from './deviceFixtures';
import { findById, toPage, type FakeRoutes } from './routes';
import { createOutcome, createRoutine, createRun } from './routineFixtures';

const DAY_MIN = 1440;

export function createRoutineState() {
  return {
    routines: [],
    routineRuns: [],
    hasForecasts: true,
    conditionChecks: [],
    routinePreview: {
      nextRuns: [],
      replay: {
        from: getTimeFromNow(-7 * DAY_MIN),
        to: getTimeFromNow(0),
        points: [],
        firingCount: 0,
        firings: [],
      },
    },
  };
}

export function createRoutineRoutes(state): FakeRoutes {
  const updateRoutine = (id, changes) => Object.assign(findById(state.routines, id), changes);

  /** The run stays in progress until a test gives it a result. */
  function startRun(source, routineId) {
    const run = createRun({
      id: `started-run-${state.routineRuns.length + 1}`,
      routineId,
      source,
      userName: state.user.displayName,
      trigger: null,
      result: null,
      actions: [createOutcome({ status: 'pending' })],
    });
    state.routineRuns.unshift(run);
    return run;
  }

  return {
    'GET /routine-capabilities': () => ({ hasForecasts: state.hasForecasts }),
    'GET /routines': ({ query }) =>
      toPage(state.routines.filter((routine) => routine.siteId === query.siteId)),
    'POST /routines': ({ body }) => {
      const routine = createRoutine({ ...body, id: `new-routine-${state.routines.length + 1}` });
      state.routines.push(routine);
      return routine;
    },
    'GET /routines/{id}': ({ path }) => findById(state.routines, path.id),
    'PATCH /routines/{id}': ({ path, body }) => updateRoutine(path.id, body),
    'DELETE /routines/{id}': ({ path }) => {
      state.routines = state.routines.filter((routine) => routine.id !== path.id);
    },
    'POST /routines/{id}/pause': ({ path, body }) =>
      updateRoutine(path.id, { pausedUntil: getTimeFromNow(body.days * DAY_MIN) }),
    'POST /routines/{id}/resume': ({ path }) => updateRoutine(path.id, { pausedUntil: null }),
    'POST /routines/preview': () => state.routinePreview,
    'POST /routines/check-conditions': () => ({
      wouldSkip: state.conditionChecks.some(({ isMet }) => !isMet),
      conditions: state.conditionChecks,
    }),
    'POST /routines/test': ({ body }) => startRun('test', body.routineId ?? null),
    'POST /routines/{id}/run': ({ path }) => startRun('manual', path.id),
    'GET /routines/{id}/runs': ({ path }) =>
      toPage(state.routineRuns.filter((run) => run.routineId === path.id)),
    'GET /routine-runs/{id}': ({ path }) => findById(state.routineRuns, path.id),
    'POST /routine-runs/{id}/stop': ({ path }) => {
      const run = Object.assign(findById(state.routineRuns, path.id), { result: 'stopped' });
      if (run.routineId) updateRoutine(run.routineId, { sequenceProgress: null, lastRun: run });
      return run;
    },
  };
}
