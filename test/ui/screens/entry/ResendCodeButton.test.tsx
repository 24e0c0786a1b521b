import { act, screen } from '@testing-library/react-native';
import { ResendCodeButton } from '../../../../src/ui/screens/entry/ResendCodeButton';
import { expectText, pressButton } from '../../../support/interactions';
import { renderComponent } from '../../../support/render';

jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'] });

test('offers a new code after 30 seconds', async () => {
  const { api } = await renderComponent(<ResendCodeButton email="alex@example.com" />);
  expect(await screen.findByRole('button', { name: /Send a new code in/ })).toBeDisabled();

  await act(() => jest.advanceTimersByTimeAsync(30_000));
  await pressButton('Send a new code');

  await expectText('A new code is on its way');
  expect(api.getRequests('POST /auth/request-code')).toHaveLength(1);
});
