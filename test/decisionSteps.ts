import { fireEvent, screen } from '@testing-library/react-native';
import type { Decision } from '../src/types/records';
import { advanceTime, press, renderApp, flushUpdates } from './renderApp';

type RenderOptions = Parameters<typeof renderApp>[0];

/** Opens `decision` from the list on the current tab. */
export async function openDecision(decision: Decision) {
  fireEvent.press(await screen.findByText(decision.title));
  await flushUpdates();
}

export async function openLock(decision: Decision) {
  await openDecision(decision);
  await press('Ready to lock');
}

/** Renders the app with `decision`, and opens it from Home. */
export async function renderDecision(
  decision: Decision,
  options?: RenderOptions,
) {
  const app = await renderApp({ decisions: [decision], ...options });
  await openDecision(decision);
  return {
    ...app,
    getServerDecision: () => app.server.data.getDecision(decision.id),
  };
}

export async function renderLock(decision: Decision, options?: RenderOptions) {
  const app = await renderDecision(decision, options);
  await press('Ready to lock');
  return app;
}

export async function holdLock(durationMs = 1000) {
  fireEvent(screen.getByRole('button', { name: 'Lock' }), 'pressIn');
  await advanceTime(durationMs);
  const button = screen.queryByRole('button', { name: 'Lock' });
  if (button) {
    fireEvent(button, 'pressOut');
  }
  await flushUpdates();
}

export async function performAccessibilityAction(
  buttonName: string,
  actionName: string,
) {
  fireEvent(
    screen.getByRole('button', { name: buttonName }),
    'accessibilityAction',
    { nativeEvent: { actionName } },
  );
  await flushUpdates();
}
