import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  ReanimatedLogLevel,
  configureReanimatedLogger,
} from 'react-native-reanimated';
import { App } from '../App';
import { openClient } from '../src/auth/openClient';
import type { Decision, Message, User } from '../src/types/records';
import { type TestServices, createTestServices } from './createTestServices';
import { type FakeServer, createFakeServer } from './server/createFakeServer';

// @gorhom/bottom-sheet passes dependency arrays, and Reanimated warns about each one.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

type Options = {
  user?: Partial<User>;
  decisions?: Decision[];
  messages?: Message[];
  /** False renders a fresh install, at Onboarding. */
  hasStarted?: boolean;
  /** Runs after the first sync and before the first render. */
  prepare?(context: { server: FakeServer; services: TestServices }): unknown;
};

/** Renders the whole app on Home, synced with a fake server that holds the given records. */
export async function renderApp({
  user = {},
  decisions = [],
  messages = [],
  hasStarted = true,
  prepare,
}: Options = {}) {
  const server = createFakeServer();
  server.data.updateUser(user);
  decisions.forEach(server.data.putDecision);
  messages.forEach(server.data.putMessage);
  const services = createTestServices(server.transport);
  if (hasStarted) {
    const client = await openClient(services);
    await client.session.start();
    await client.syncClient.sync();
  }
  await prepare?.({ server, services });

  async function launchApp() {
    render(<App services={services} />);
    await flushUpdates();
  }
  await launchApp();

  return {
    server,
    services,
    /** Kills the app and starts it again on the same storage. */
    async restart() {
      await flushUpdates();
      screen.unmount();
      await launchApp();
    },
    async setOnline(isOnline: boolean) {
      act(() => services.network.state.setState({ isOnline }));
      await flushUpdates();
    },
  };
}

/** Advances the fake clock, and lets promises, effects and animations run. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets a chain of storage writes, requests and renders finish. */
export async function flushUpdates() {
  for (let step = 0; step < 5; step++) {
    await advanceTime(20);
  }
}

/** Presses the last control with that name, which is the one on top. */
export async function press(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  fireEvent.press(controls[controls.length - 1]);
  await flushUpdates();
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}
