import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDateTimeInput } from '../../src/platform/NativeDateTimeInput';
import { renderComponent } from '../support/render';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

async function openPicker() {
  if (Platform.OS === 'ios') return DateTimePicker.mock.lastCall[0];
  await userEvent.press(screen.getByRole('button'));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test.each([
  ['time', '02:30', 3_600_000, '03:30'],
  ['date', '2026-03-28', 86_400_000, '2026-03-29'],
])('reports the picked %s as text', async (mode, value, stepMs, expected) => {
  const onChange = jest.fn();
  await renderComponent(
    <NativeDateTimeInput mode={mode} label="Start" value={value} onChange={onChange} />,
  );

  const picker = await openPicker();
  picker.onValueChange({}, new Date(picker.value.getTime() + stepMs));

  expect(onChange).toHaveBeenCalledWith(expected);
});
