import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { InteractionManager } from 'react-native';
import { App } from '../App.js';
import { durations } from '../styles/motion.js';
import { createTestServer } from './server/index.js';
import { flushPromises, installFakeClock, startTestServices } from './testServices.js';

// react-native-modal uses `InteractionManager`, whose first use prints a deprecation warning.
beforeAll(() => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
  InteractionManager.createInteractionHandle();
  warnSpy.mockRestore();
});

/** Fakes the clock at 16:00, and returns an in-memory server with two users. */
export function setUpServer() {
  installFakeClock();
  const server = createTestServer();
  return {
    server,
    user: server.addUser({ displayName: 'Alex Sample', phoneNumber: '+447700900123' }),
    friend: server.addUser({ displayName: 'Maya Demo' }),
  };
}

/** Runs `action`, then lets the requests and renders that it causes finish. No time passes. */
export function performAction(action) {
  return act(async () => {
    await action();
    await flushPromises();
  });
}

export function advanceTime(durationMs) {
  return performAction(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets a sheet or dialog finish an entry that is still running, and then its exit. */
export async function finishTransitions() {
  await advanceTime(durations.sheet);
  await advanceTime(durations.sheet);
}

/**
 * Renders the whole app on the real services, a fake device and `server`. `options` are those of
 * `startTestServices`: with `user`, the app opens signed in.
 */
export async function renderApp(server, options) {
  const services = await startTestServices(server, options);
  render(<App services={services} />);
  await advanceTime(0);
  return services;
}

export async function pressControl(role, name) {
  await performAction(() => {
    fireEvent.press(screen.getByRole(role, { name }));
  });
  await advanceTime(0);
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function enterText(label, text) {
  return performAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Opens the map of `group` from the group list. */
export function openGroup(group) {
  return pressButton(new RegExp(`^${group.name},`));
}

export function pullToRefresh(listTestId) {
  return performAction(screen.getByTestId(listTestId).props.refreshControl.props.onRefresh);
}
