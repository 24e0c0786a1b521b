import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  FACTORY_STATE,
  applyCommand,
  applyConnectionLoss,
  applyTimers,
  switchOn,
} from '../../dev/firmware.js';

const MINUTE_MS = 60_000;
const ESTOPPED_STATE = applyCommand(FACTORY_STATE, { id: 'stop', action: 'estop' }, 0).state;
const withConfig = (config) => ({
  ...FACTORY_STATE,
  config: { ...FACTORY_STATE.config, ...config },
});

describe('firmware', () => {
  it('ends a timed run exactly at its duration', () => {
    const { state } = applyCommand(
      FACTORY_STATE,
      { id: 'a', action: 'on_for', durationMin: 20 },
      0,
    );

    expect(applyTimers(state, 20 * MINUTE_MS - 1).outputState).toBe('on');
    expect(applyTimers(state, 20 * MINUTE_MS).outputState).toBe('off');
  });

  it('replaces a timed run with an untimed one on "on"', () => {
    const { state } = applyCommand(switchOn(FACTORY_STATE, 0, 5), { id: 'a', action: 'on' }, 0);

    expect(applyTimers(state, 600 * MINUTE_MS).outputState).toBe('on');
  });

  it('counts maxRunDurationMin from the first start of a run', () => {
    const running = switchOn(withConfig({ maxRunDurationMin: 30 }), 0);
    const command = { id: 'a', action: 'on_for', durationMin: 60 };
    const { state } = applyCommand(running, command, 20 * MINUTE_MS);

    expect(applyTimers(state, 30 * MINUTE_MS).outputState).toBe('off');
  });

  it.each([
    ['off_on_loss', 'off'],
    ['hold', 'on'],
  ])('with %s, is %s after a connection loss', (failSafe, expected) => {
    expect(applyConnectionLoss(switchOn(withConfig({ failSafe }), 0)).outputState).toBe(expected);
  });

  it.each([
    [{ action: 'on', expiresAt: 15 }, 'expired'],
    [{ action: 'on_for' }, 'invalid_duration'],
    [{ action: 'on_for', durationMin: 721 }, 'invalid_duration'],
  ])('refuses %o as %s', (command, error) => {
    expect(applyCommand(FACTORY_STATE, { id: 'a', ...command }, 16_000)).toMatchObject({
      state: { outputState: 'off' },
      ack: { id: 'a', ok: false, error },
    });
  });

  it('executes a stop whatever its expiresAt', () => {
    const command = { id: 'a', action: 'off', expiresAt: 1 };

    expect(applyCommand(switchOn(FACTORY_STATE, 0), command, 5000).state.outputState).toBe('off');
  });

  it('ignores a repeated id', () => {
    const started = applyCommand(FACTORY_STATE, { id: 'a', action: 'on' }, 0).state;
    const stopped = applyCommand(started, { id: 'b', action: 'off' }, 0).state;

    expect(applyCommand(stopped, { id: 'a', action: 'on' }, 0)).toEqual({
      state: stopped,
      ack: null,
    });
  });

  it('leaves the output off after clear_estop', () => {
    const { state } = applyCommand(ESTOPPED_STATE, { id: 'a', action: 'clear_estop' }, 0);

    expect(state.outputState).toBe('off');
  });

  it('stays latched under any input except clear_estop', () => {
    const transition = fc.oneof(
      fc
        .record({ id: fc.uuid(), action: fc.constantFrom('on', 'off', 'on_for', 'estop') })
        .map((command) => (state) => applyCommand(state, { ...command, durationMin: 5 }, 0).state),
      fc.nat().map((nowMs) => (state) => applyTimers(state, nowMs)),
      fc.constant((state) => switchOn(state, 0)),
      fc.constant(applyConnectionLoss),
    );

    fc.assert(
      fc.property(fc.array(transition), (transitions) => {
        const state = transitions.reduce((current, apply) => apply(current), ESTOPPED_STATE);
        expect(state.outputState).toBe('estopped');
      }),
      { seed: 1 },
    );
  });
});
