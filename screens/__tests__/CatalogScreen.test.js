import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  enterText,
  openGroup,
  performAction,
  pressButton,
  pullToRefresh,
  renderApp,
  setUpServer,
} from '../../testing/renderApp.js';
import { createVenueMap } from '../../testing/venueMaps.js';

const SEARCH_LABEL = 'Search by name or place';
let server;
let user;
let group;
let services;

beforeEach(async () => {
  ({ server, user } = setUpServer());
  server.addMap(createVenueMap());
  server.addMap(createVenueMap({ id: 'zoo', name: 'Zoo', placeName: 'Zürich', levels: [0, 1] }));
  group = server.addGroup({ members: [user] });
  services = await renderApp(server, { user });
});

async function searchCatalog(query) {
  await enterText(SEARCH_LABEL, query);
  await advanceTime(300);
}

describe('search', () => {
  beforeEach(() => pressButton('Catalog'));

  test('shows the name, place and size of a matching map', async () => {
    await searchCatalog('zurich');
    for (const text of ['1 map', 'Zoo', 'Zürich · 2 floors', '3 KB']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('shows placeholders until the reply arrives', async () => {
    server.holdNextResponse('GET /catalog');
    await searchCatalog('zoo');
    expect(screen.getByRole('progressbar', { name: 'Loading maps' })).toBeOnTheScreen();
  });

  test('sends one request for quickly typed text', async () => {
    await enterText(SEARCH_LABEL, 'z');
    await advanceTime(200);
    await searchCatalog('zo');
    const queries = server.listRequests('GET /catalog').map(({ params }) => params.query);
    expect(queries).toEqual(['', 'zo']);
  });

  test('discards the late reply to an earlier query', async () => {
    const releaseResponse = server.holdNextResponse('GET /catalog');
    await searchCatalog('zoo');
    await searchCatalog('lark');
    await performAction(releaseResponse);
    expect(screen.getByText('Larkfield Festival')).toBeOnTheScreen();
    expect(screen.queryByText('Zoo')).toBeNull();
  });

  test('loads the next page at the end of the list', async () => {
    for (let index = 0; index < 23; index += 1) {
      server.addMap(createVenueMap({ id: `map-${index}` }));
    }
    await pullToRefresh('catalog-list');
    expect(screen.getByText('20+ maps')).toBeOnTheScreen();
    await performAction(() => fireEvent(screen.getByTestId('catalog-list'), 'endReached'));
    expect(screen.getByText('25 maps')).toBeOnTheScreen();
  });

  test('says when nothing matches', async () => {
    await searchCatalog('Atlantis');
    expect(screen.getByText('No maps found')).toBeOnTheScreen();
  });

  test('repeats a failed search with "Try again"', async () => {
    server.failNextRequest('GET /catalog', { code: 'internal_error' });
    await searchCatalog('zoo');
    await pressButton('Try again');
    expect(screen.getByText('Zoo')).toBeOnTheScreen();
  });

  test('lists only installed maps while offline', async () => {
    await pressButton('Install: Zoo');
    await performAction(() => server.setNetworkMode('down'));
    await advanceTime(5000);
    expect(screen.getByText('Zoo')).toBeOnTheScreen();
    expect(screen.queryByText('Larkfield Festival')).toBeNull();
  });

  test('still lists an installed map that has left the catalog', async () => {
    await pressButton('Install: Zoo');
    server.maps.delete('zoo');
    await pullToRefresh('catalog-list');
    expect(screen.getByRole('button', { name: 'Remove: Zoo' })).toBeOnTheScreen();
  });
});

describe('installation', () => {
  beforeEach(() => pressButton('Catalog'));

  test('marks a downloaded map as installed', async () => {
    await pressButton('Install: Zoo');
    expect(screen.getByText('Installed')).toBeOnTheScreen();
  });

  test('shows the progress of a download', async () => {
    server.holdNextResponse('GET /img');
    await pressButton('Install: Zoo');
    expect(screen.getByRole('progressbar', { name: 'Downloading Zoo' })).toBeOnTheScreen();
  });

  test('offers a cancelled download again', async () => {
    server.holdNextResponse('GET /img');
    await pressButton('Install: Zoo');
    await pressButton('Cancel download of Zoo');
    expect(screen.getByRole('button', { name: 'Install: Zoo' })).toBeOnTheScreen();
  });

  test('explains a full disk', async () => {
    services.device.fileStorage.setCapacityBytes(0);
    await pressButton('Install: Zoo');
    expect(screen.getByRole('alert')).toHaveTextContent(/out of space/);
  });

  test('updates a map that has a newer version', async () => {
    await pressButton('Install: Larkfield Festival');
    server.addMap(createVenueMap({ version: 2 }));
    await pullToRefresh('catalog-list');
    await pressButton('Update: Larkfield Festival');
    expect(services.stores.maps.getState().installedMapsById.larkfield.version).toBe(2);
  });

  test('removes a map after confirmation', async () => {
    await pressButton('Install: Zoo');
    await pressButton('Remove: Zoo');
    await pressButton('Remove map');
    expect(screen.getByRole('button', { name: 'Install: Zoo' })).toBeOnTheScreen();
  });
});

describe('opened from a group without a map', () => {
  beforeEach(async () => {
    await openGroup(group);
    await pressButton('Browse catalog');
    await pressButton('Install: Zoo');
  });

  test('sets the installed map after confirmation, and returns to the group', async () => {
    await pressButton('Use this map');
    expect(group.map.id).toBe('zoo');
    expect(screen.getByRole('button', { name: 'Group settings' })).toBeOnTheScreen();
  });

  test('keeps offering the map after cancelling', async () => {
    await pressButton('Cancel');
    expect(group.map).toBeNull();
    expect(screen.getByRole('button', { name: 'Use for group: Zoo' })).toBeOnTheScreen();
  });
});
