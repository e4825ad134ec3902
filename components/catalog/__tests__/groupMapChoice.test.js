import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeDevice } from '../../../dev/fakes/index.js';
import {
  openGroup,
  performAction,
  pressButton,
  pressControl,
  renderApp,
  setUpServer,
} from '../../../testing/renderApp.js';
import { createVenueMap, getPositionAtPixel } from '../../../testing/venueMaps.js';

let server;
let user;
let friend;
let group;
let services;

beforeEach(async () => {
  ({ server, user, friend } = setUpServer());
  server.addMap(createVenueMap());
  server.addMap(createVenueMap({ id: 'expo', name: 'Expo' }));
  group = server.addGroup({ members: [user, friend] });
  // Nothing is installed automatically on a cellular network.
  const device = createFakeDevice();
  device.network.setState({ isConnected: true, type: 'cellular' });
  services = await renderApp(server, { user, device });
  await openGroup(group);
});

function getInstalledMap() {
  return services.stores.maps.getState().installedMapsById.larkfield;
}

async function installGroupMap() {
  await performAction(() => services.maps.installMap('larkfield'));
  await performAction(() => server.setGroupMap(group.id, 'larkfield'));
}

describe('MapSuggestionCard', () => {
  beforeEach(() =>
    performAction(() => {
      server.startShare(group.id, friend.id);
      server.sendPosition(group.id, friend.id, { ...getPositionAtPixel(5, 5), mapId: 'larkfield' });
    }),
  );

  test('names the map that a friend uses', () => {
    expect(screen.getByText('Maya uses this map')).toBeOnTheScreen();
    expect(screen.getByRole('header', { name: 'Larkfield Festival' })).toBeOnTheScreen();
  });

  test('installs the map', async () => {
    await pressButton('Install');
    expect(getInstalledMap()).toBeDefined();
  });

  test('retries a failed download', async () => {
    server.failNextRequest('GET /maps/:mapId', { code: 'internal_error' });
    await pressButton('Install');
    await pressButton('Try again');
    expect(getInstalledMap()).toBeDefined();
  });
});

describe('MapChooserContent', () => {
  beforeEach(async () => {
    await installGroupMap();
    await performAction(() => services.maps.installMap('expo'));
    fireEvent(screen.getByTestId('map-clear-area'), 'layout', {
      nativeEvent: { layout: { x: 0, y: 100, width: 390, height: 500 } },
    });
    await pressButton('Choose a map');
  });

  test('lists the map of the group first', () => {
    const [firstOption] = screen.getAllByRole('radio');
    expect(firstOption).toHaveTextContent(/Larkfield Festival/);
    expect(firstOption).toBeChecked();
  });

  test('asks before changing the map for everyone', async () => {
    await pressControl('radio', /^Expo/);
    expect(screen.getByText('Change the map for everyone?')).toBeOnTheScreen();
    expect(group.map.id).toBe('larkfield');
  });

  test('changes the map after confirmation', async () => {
    await pressControl('radio', /^Expo/);
    await pressButton('Use this map');
    expect(group.map.id).toBe('expo');
  });
});

describe('MapUpdateBanner', () => {
  test('installs a newer version of the map of the group', async () => {
    await installGroupMap();
    server.addMap(createVenueMap({ version: 2 }));
    await performAction(() => server.setGroupMap(group.id, 'larkfield'));
    await pressButton('Update');
    expect(getInstalledMap().version).toBe(2);
  });
});
