import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  advanceTime,
  performAction,
  pressButton,
  renderApp,
  setUpServer,
} from '../../../testing/renderApp.js';

const ARRIVAL_TEXT = 'Maya Demo arrived at Stage';

beforeEach(async () => {
  const { server, user, friend } = setUpServer();
  const group = server.addGroup({ members: [user, friend] });
  await renderApp(server, { user });
  await performAction(() =>
    server.sendEvent(user.id, 'notification', {
      groupId: group.id,
      text: ARRIVAL_TEXT,
      userId: friend.id,
      displayName: friend.displayName,
      areaName: 'Stage',
    }),
  );
});

test('shows an arrival for 5 s', async () => {
  await advanceTime(4999);
  expect(screen.getByText(ARRIVAL_TEXT)).toBeOnTheScreen();
  await advanceTime(1);
  expect(screen.queryByText(ARRIVAL_TEXT)).toBeNull();
});

test('announces a notice to the screen reader', () => {
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(ARRIVAL_TEXT);
});

test('opens the group of a tapped notice', async () => {
  await pressButton(ARRIVAL_TEXT);
  expect(screen.getByRole('button', { name: 'Group settings' })).toBeOnTheScreen();
});
