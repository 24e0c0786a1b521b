import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../support/render';

test('shows the offline banner when the server becomes unreachable', async () => {
  const { api } = await renderApp();
  await screen.findByText('Willow Creek');

  await act(async () => api.setReachable(false));

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});
