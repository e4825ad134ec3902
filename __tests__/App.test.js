import { render, screen } from '@testing-library/react-native';
import { App } from '../App.js';
import {
  advanceTime,
  performAction,
  pressButton,
  renderApp,
  setUpServer,
} from '../testing/renderApp.js';
import { createTestServices } from '../testing/testServices.js';

let server;
let user;

beforeEach(() => {
  ({ server, user } = setUpServer());
});

test('holds the splash screen until the session is loaded', async () => {
  const services = createTestServices(server);
  const { keyValueStorage, system } = services.device;
  let finishRead;
  const pendingRead = new Promise((resolve) => (finishRead = resolve));
  jest.spyOn(keyValueStorage, 'getItem').mockReturnValue(pendingRead);

  render(<App services={services} />);
  await advanceTime(0);
  expect(system.isSplashScreenVisible()).toBe(true);

  await performAction(() => finishRead(null));
  expect(system.isSplashScreenVisible()).toBe(false);
});

describe('the crash screen', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => jest.spyOn(console, 'error').mockRestore());

  test('restarts the interface after a rendering error', async () => {
    server.addGroup({ name: 'Ski', members: [user] });
    const { sharing } = await renderApp(server, { user });
    jest.spyOn(sharing, 'getShareOptions').mockImplementation(() => {
      throw new Error('Injected rendering error');
    });
    await pressButton(/^Ski,/);
    await pressButton('Share');
    await pressButton('Restart');
    expect(screen.getByRole('header', { name: 'Groups' })).toBeOnTheScreen();
  });

  test('replaces the splash screen when the services fail to start', async () => {
    const services = createTestServices(server);
    jest.spyOn(services, 'start').mockRejectedValueOnce(new Error('Injected startup error'));
    render(<App services={services} />);
    await advanceTime(0);
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(services.device.system.isSplashScreenVisible()).toBe(false);
  });
});
