import { useNavigation } from '@react-navigation/native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Sheet } from '../../../src/ui/components/Sheet';
import { TextButton } from '../../../src/ui/components/TextButton';
import { useDiscardPrompt } from '../../../src/ui/hooks/useDiscardPrompt';
import { Stack } from '../../../src/ui/navigation/stack';
import { StackContainer } from '../../../src/ui/navigation/StackContainer';
import { expectText, pressButton } from '../../support/interactions';
import { renderComponent, renderSignedIn } from '../../support/render';

function SheetSequence({ isFirstKept }) {
  const [isSecondOpen, setIsSecondOpen] = useState(false);
  return (
    <>
      {(isFirstKept || !isSecondOpen) && (
        <Sheet title="First">
          <TextButton label="Next" onPress={() => setIsSecondOpen(true)} />
        </Sheet>
      )}
      {isSecondOpen && <Sheet title="Second" onClose={() => setIsSecondOpen(false)} />}
    </>
  );
}

function CoverButton() {
  const navigation = useNavigation();
  return <TextButton label="Cover" onPress={() => navigation.navigate('Cover')} />;
}

function CoverScreen({ navigation }) {
  return <TextButton label="Leave" onPress={() => navigation.popToTop()} />;
}

function renderStack(EditorScreen) {
  return renderSignedIn(
    <StackContainer initialState={{ routes: [{ name: 'Tabs' }, { name: 'Editor' }] }}>
      <Stack.Screen name="Tabs">{() => null}</Stack.Screen>
      <Stack.Screen name="Editor" component={EditorScreen} />
      <Stack.Screen name="Cover" component={CoverScreen} />
    </StackContainer>,
  );
}

test('a sheet is not presented in the commit that dismisses the previous one', async () => {
  await renderComponent(<SheetSequence />);

  fireEvent.press(await screen.findByRole('button', { name: 'Next' }));

  expect(screen.queryByText(/First|Second/)).toBeNull();
  await expectText('Second');
});

test('a second sheet replaces the first until it closes', async () => {
  await renderComponent(<SheetSequence isFirstKept />);
  await pressButton('Next');
  await expectText('Second');
  expect(screen.queryByText('First')).toBeNull();

  await pressButton('Close');

  await expectText('First');
});

test('a sheet is dismissed when another screen covers its own', async () => {
  await renderStack(() => (
    <Sheet title="Edit">
      <CoverButton />
    </Sheet>
  ));

  await pressButton('Cover');

  await waitFor(() =>
    expect(screen.queryByText('Edit', { includeHiddenElements: true })).toBeNull(),
  );
});

test('a covered screen with a draft comes forward to ask before it is removed', async () => {
  await renderStack(function DirtyEditor() {
    return (
      <>
        <CoverButton />
        {useDiscardPrompt(true).discardSheet}
      </>
    );
  });
  await pressButton('Cover');

  await pressButton('Leave');

  await expectText('Discard your changes?');
});
