import { fireEvent, screen } from '@testing-library/react-native';
import { StopButton } from '../../../src/ui/components/StopButton';
import { renderComponent } from '../../support/render';

jest.unmock('@rcaferati/react-native-awesome-button');

test('each press calls onPress without waiting for an animation frame', async () => {
  const onPress = jest.fn();
  await renderComponent(<StopButton label="Stop" icon="stop" onPress={onPress} />);
  const button = await screen.findByRole('button', { name: 'Stop' });

  fireEvent.press(button);
  fireEvent.press(button);

  expect(onPress).toHaveBeenCalledTimes(2);
});
