import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView } from 'react-native';
import { FormScrollView } from '../../../src/ui/components/FormScrollView';
import { Sheet } from '../../../src/ui/components/Sheet';
import { renderComponent } from '../../support/render';

const KEYBOARD_HEIGHT = 300;

function emitKeyboardEvent(name) {
  act(() => DeviceEventEmitter.emit(name, { endCoordinates: { height: KEYBOARD_HEIGHT } }));
}

beforeEach(() => {
  ScrollView.prototype.scrollTo.mockClear();
  emitKeyboardEvent('keyboardDidShow');
});

test('a sheet stays above a keyboard that was open before it', async () => {
  await renderComponent(<Sheet title="New zone" />);

  expect(await screen.findByTestId('sheet-scrim')).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});

test.each([
  ['scrolls to a field that the keyboard covers', 500, [[{ y: 298 }]]],
  ['does not scroll for a field that is in view', 100, []],
])('a form %s', async (_description, fieldTop, expectedCalls) => {
  await renderComponent(<FormScrollView testID="form" />);
  const form = await screen.findByTestId('form');
  const target = { measureLayout: (_ancestor, onSuccess) => onSuccess(0, fieldTop, 300, 50) };

  fireEvent(form, 'focus', { target, stopPropagation: jest.fn() });
  fireEvent(form, 'layout', { nativeEvent: { layout: { height: 300 } } });

  expect(ScrollView.prototype.scrollTo.mock.calls).toEqual(expectedCalls);
});
