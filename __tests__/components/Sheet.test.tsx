import { act, screen } from '@testing-library/react-native';
import { showToast } from '../../src/components/toastStore';
import { buildLockedDecision } from '../../test/builders';
import { advanceTime, press, renderApp } from '../../test/renderApp';

const decision = buildLockedDecision();

async function renderSettings() {
  const app = await renderApp({ decisions: [decision] });
  await press('Settings');
  return app;
}

test('hides a toast that would cover its buttons', async () => {
  await renderSettings();
  act(() => {
    showToast({ message: 'Copied' });
  });

  await press('Export my data');

  expect(screen.queryByText('Copied')).toBeNull();
});

test('hides the screen behind it from screen readers', async () => {
  await renderSettings();

  await press('Export my data');

  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test('closes when a pressed reminder opens another screen', async () => {
  const { services } = await renderSettings();
  await press('Export my data');

  act(() => services.localNotifications.pressReminder(decision.id));
  await advanceTime(1000);

  expect(screen.getByText('You chose')).toBeOnTheScreen();
});
