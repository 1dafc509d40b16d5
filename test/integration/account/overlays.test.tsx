import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppText } from '../../../src/components/common/AppText';
import { Button } from '../../../src/components/common/Button';
import { useConfirm } from '../../../src/components/common/ConfirmProvider';
import { ErrorBoundary } from '../../../src/components/common/ErrorBoundary';
import { OverlayProvider } from '../../../src/components/common/OverlayProvider';
import { RelativeTime } from '../../../src/components/common/RelativeTime';
import { Sheet } from '../../../src/components/common/Sheet';
import { TextField } from '../../../src/components/common/TextField';
import { useToast } from '../../../src/components/common/ToastProvider';
import { ThemeProvider } from '../../../src/theme/ThemeProvider';
import { pressControl } from '../../support/pressControl';

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function renderInProviders(children: ReactNode) {
  return render(
    <GestureHandlerRootView>
      <ThemeProvider appearance="dark">
        <NavigationContainer>
          <OverlayProvider>{children}</OverlayProvider>
        </NavigationContainer>
      </ThemeProvider>
    </GestureHandlerRootView>,
  );
}

function Counter() {
  const [count, setCount] = useState(0);
  return <Button label={`Count ${count}`} onPress={() => setCount(count + 1)} />;
}

function SheetExample() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet title="Example" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Counter />
      </Sheet>
    </>
  );
}

function ConfirmExample({ onAnswers }: { onAnswers: (answers: boolean[]) => void }) {
  const confirm = useConfirm();
  const ask = () => confirm({ title: 'Sure?', confirmLabel: 'Yes' });
  return <Button label="Ask twice" onPress={() => Promise.all([ask(), ask()]).then(onAnswers)} />;
}

function ToastExample() {
  const showToast = useToast();
  return <Button label="Copy" onPress={() => showToast('Copied')} />;
}

test('a sheet that is opened again starts with fresh content', async () => {
  await renderInProviders(<SheetExample />);
  await pressControl('Open');
  await pressControl('Count 0');

  await pressControl('Close');
  await pressControl('Open');

  expect(await screen.findByRole('button', { name: /^Count/ })).toHaveAccessibleName('Count 0');
});

test('Android’s back button closes a sheet and goes no further', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderInProviders(<SheetExample />);
  jest.replaceProperty(Platform, 'OS', 'android');
  await pressControl('Open');
  const handleBackPress = addListener.mock.lastCall![1] as () => boolean;

  const isHandled = await act(async () => handleBackPress());

  expect(isHandled).toBe(true);
  expect(screen.queryByText('Example')).toBeNull();
});

test('a second confirmation cancels the first', async () => {
  const onAnswers = jest.fn();
  await renderInProviders(<ConfirmExample onAnswers={onAnswers} />);

  await pressControl('Ask twice');
  await pressControl('Yes');

  expect(onAnswers).toHaveBeenCalledWith([false, true]);
});

test('the height limit of a dialog is in points, which iOS needs to show the whole message', async () => {
  await renderInProviders(<ConfirmExample onAnswers={jest.fn()} />);

  await pressControl('Ask twice');

  expect(screen.getByTestId('modal-surface')).toHaveStyle({ maxHeight: expect.any(Number) });
});

test('VoiceOver reads the error of a field', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

  await renderInProviders(<TextField label="Label" error="Enter a label" />);

  expect(announce).toHaveBeenLastCalledWith('Enter a label');
});

test('a toast disappears after 3 s', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  await renderInProviders(<ToastExample />);
  await pressControl('Copy');
  expect(screen.getByText('Copied')).toBeOnTheScreen();

  await act(async () => jest.advanceTimersByTime(3000));

  expect(screen.queryByText('Copied')).toBeNull();
});

test('a relative time updates by itself', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  await renderInProviders(<RelativeTime prefix="updated " timeMs={Date.now()} />);

  await act(async () => jest.advanceTimersByTime(12_000));

  expect(screen.getByText('updated 12 s ago')).toBeOnTheScreen();
});

test('a screen that failed to render can be tried again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function FailingScreen() {
    if (shouldThrow) {
      throw new Error('Rendering failed');
    }
    return <AppText>Recovered</AppText>;
  }
  await renderInProviders(
    <ErrorBoundary>
      <FailingScreen />
    </ErrorBoundary>,
  );
  shouldThrow = false;

  await pressControl('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
