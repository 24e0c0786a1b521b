import { act, screen, userEvent } from '@testing-library/react-native';
import { ApiError } from '../../../src/protocol/ApiError';
import { ConfirmSheet } from '../../../src/ui/components/ConfirmSheet';
import { PickerSheet } from '../../../src/ui/components/PickerSheet';
import { Sheet } from '../../../src/ui/components/Sheet';
import { renderComponent } from '../../support/render';

test('a sheet with unsaved changes asks before it closes', async () => {
  const onClose = jest.fn();
  await renderComponent(<Sheet title="Edit" isDirty onClose={onClose} />);

  await userEvent.press(await screen.findByRole('button', { name: 'Close' }));
  expect(onClose).not.toHaveBeenCalled();

  await userEvent.press(screen.getByRole('button', { name: 'Discard' }));
  expect(onClose).toHaveBeenCalled();
});

test('a failed confirmation stays open and shows the reason', async () => {
  const onClose = jest.fn();
  const error = new ApiError({ code: 'role_required', status: 403, detail: '' });
  await renderComponent(
    <ConfirmSheet
      title="Sure?"
      confirmLabel="Remove"
      onConfirm={() => Promise.reject(error)}
      onClose={onClose}
    />,
  );

  await userEvent.press(await screen.findByRole('button', { name: 'Remove' }));

  expect(await screen.findByText(/Your role on this site/)).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('a confirmation is disabled while offline', async () => {
  const { api } = await renderComponent(<ConfirmSheet title="Sure?" confirmLabel="Remove" />);

  await act(async () => api.setReachable(false));

  expect(screen.getByRole('button', { name: 'Remove' })).toBeDisabled();
});

test('a search finds an option beyond the first ones of a long list', async () => {
  const onSelect = jest.fn();
  const options = Array.from({ length: 500 }, (_, value) => ({ value, title: `Valve ${value}` }));
  await renderComponent(
    <PickerSheet title="Device" options={options} onSelect={onSelect} onClose={jest.fn()} />,
  );

  await userEvent.paste(await screen.findByLabelText('Search'), '499');
  await userEvent.press(screen.getByRole('radio', { name: 'Valve 499' }));

  expect(onSelect).toHaveBeenCalledWith(499);
});
