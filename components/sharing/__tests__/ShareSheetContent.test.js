import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  openGroup,
  performAction,
  pressButton,
  pressControl,
  renderApp,
  setUpServer,
} from '../../../testing/renderApp.js';

const POSITION = { lat: 51.5, lon: -0.1 };
let server;
let user;
let friend;
let group;
let device;

beforeEach(async () => {
  ({ server, user, friend } = setUpServer());
  group = server.addGroup({ members: [user, friend] });
  ({ device } = await renderApp(server, { user }));
  await openGroup(group);
  await pressButton('Share');
});

function getSession() {
  return server.getActiveSession(group.id, user.id);
}

test('names the end time of every duration', () => {
  expect(screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel)).toEqual([
    '1 h, Ends 17:00',
    '3 h, Ends 19:00',
    'Until end of day, Ends 23:59',
    'Until I stop, No end time',
  ]);
});

test('uses the 12-hour clock of the phone', async () => {
  device.system.setLocale({ uses24HourClock: false });
  await pressControl('radio', /^3 h/);
  expect(screen.getByRole('button', { name: 'Share until 7:00 PM' })).toBeOnTheScreen();
});

test('starts a share for the selected duration', async () => {
  await pressControl('radio', /^3 h/);
  await pressButton('Share until 19:00');
  expect(new Date(getSession().endsAt).getHours()).toBe(19);
});

test('plays the selection haptic for a duration', async () => {
  await pressControl('radio', /^3 h/);
  expect(device.haptics.getPlayedFeedback()).toEqual(['selection']);
});

test('plays the success haptic when a share starts', async () => {
  await pressButton('Share until 17:00');
  expect(device.haptics.getPlayedFeedback()).toEqual(['success']);
});

test('offers Settings once the system no longer asks for the background permission', async () => {
  device.location.setPermissionResponse({ background: 'denied' });
  await pressButton('Allow background location');
  await pressButton('Settings for background location');
  expect(device.system.getSettingsOpenCount()).toBe(1);
});

test('changes the end of a running share', async () => {
  await pressButton('Share until 17:00');
  await pressButton('Share');
  await pressControl('radio', /^Until I stop/);
  await pressButton('Share until I stop');
  expect(getSession().endsAt).toBeNull();
});

test('stops a running share', async () => {
  await pressButton('Share until 17:00');
  await pressButton('Share');
  await pressButton('Stop');
  expect(getSession()).toBeNull();
  expect(screen.getByText('Not sharing')).toBeOnTheScreen();
});

test('says that friends cannot see a share started offline', async () => {
  await performAction(() => server.setNetworkMode('down'));
  await advanceTime(5000);
  await pressButton('Share until 17:00');
  expect(screen.getByText(/Friends can’t see you yet/)).toBeOnTheScreen();
});

test('leaves another sheet open when a slow start completes', async () => {
  const releaseResponse = server.holdNextResponse('PUT /groups/:groupId/share');
  await pressButton('Share until 17:00');
  await pressButton('Close');
  await pressButton(/members/i);
  await performAction(releaseResponse);
  expect(screen.getByRole('header', { name: '2 members' })).toBeOnTheScreen();
});

describe('status', () => {
  test('is "Waiting for GPS" before the first fix', async () => {
    await pressButton('Share until 17:00');
    expect(screen.getByText('Waiting for GPS · 1:00 left')).toBeOnTheScreen();
  });

  test('is "Weak signal" after an inaccurate fix', async () => {
    await pressButton('Share until 17:00');
    await performAction(() => device.location.emitFix({ ...POSITION, accuracyM: 250 }));
    expect(screen.getByText('Weak signal · 1:00 left')).toBeOnTheScreen();
  });

  test('is "While app is open" without the background permission', async () => {
    await pressButton('Share until 17:00');
    await performAction(() => device.location.emitFix(POSITION));
    expect(screen.getByText('While app is open · 1:00 left')).toBeOnTheScreen();
  });

  test('is "Sharing" with the background permission', async () => {
    await pressButton('Allow background location');
    await pressButton('Share until 17:00');
    await performAction(() => device.location.emitFix(POSITION));
    expect(screen.getByText('Sharing · 1:00 left')).toBeOnTheScreen();
  });
});

describe('location problems', () => {
  test.each([
    [{ foreground: 'denied' }, 'Location is off'],
    [{ areServicesEnabled: false }, 'Location is off'],
    [{ foreground: 'granted', isPrecise: false }, 'Precise location is off'],
  ])('%j shows %p and starts no session', async (permissions, expectedTitle) => {
    device.location.setPermissions(permissions);
    device.location.setPermissionResponse(permissions);
    await pressButton('Share until 17:00');
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(getSession()).toBeNull();
  });

  test('the banner opens the location settings while location services are off', async () => {
    device.location.setPermissions({ areServicesEnabled: false });
    await pressButton('Share until 17:00');
    await pressButton('Settings');
    expect(device.system.getLocationSettingsOpenCount()).toBe(1);
  });

  test('the banner opens the system settings', async () => {
    device.location.setPermissionResponse({ foreground: 'denied' });
    await pressButton('Share until 17:00');
    await pressButton('Settings');
    expect(device.system.getSettingsOpenCount()).toBe(1);
  });
});
