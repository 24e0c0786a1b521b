import { act, screen, waitFor } from '@testing-library/react-native';
import * as deviceIcons from '../../../../src/ui/components/deviceIcons';
import { createFakeApi } from '../../../support/api/createFakeApi';
import {
  createDevice,
  createReading,
  createRunningFields,
  createSensor,
} from '../../../support/api/deviceFixtures';
import { findTile, pressControl, pullToRefresh, renderHome } from '../../../support/deviceScreens';
import { fillField } from '../../../support/interactions';
import { renderApp } from '../../../support/render';

const DASHBOARD_ROUTE = 'GET /sites/{id}/dashboard';

function getTileIds() {
  return screen.queryAllByTestId(/^tile-/).map((tile) => tile.props.testID.replace('tile-', ''));
}

describe('without devices', () => {
  test('the Owner is led to Add Device', async () => {
    await renderHome({ devices: [] });
    await screen.findByText('Add your first device');
    await pressControl('Add device');
    expect(await screen.findByText('Step 1 of 3')).toBeOnTheScreen();
  });

  test('an Operator is told who adds devices', async () => {
    await renderHome({ devices: [], role: 'operator' });
    await screen.findByText('They appear here when the Owner adds them.');
    expect(screen.queryByRole('button', { name: 'Add device' })).toBeNull();
  });
});

test('a dashboard that fails to load offers a retry and the emergency stop', async () => {
  const api = createFakeApi();
  const getDashboard = api.routes[DASHBOARD_ROUTE];
  api.refuse(DASHBOARD_ROUTE, 500, 'internal_error');
  await renderApp({ api });
  await screen.findByRole('button', { name: 'Emergency stop' });
  api.routes[DASHBOARD_ROUTE] = getDashboard;
  await pressControl('Try again');
  expect(await screen.findByText('North Pump')).toBeOnTheScreen();
});

test('a failed refresh says that the values may be out of date', async () => {
  const { api } = await renderHome();
  await findTile();
  api.refuse(DASHBOARD_ROUTE, 500, 'internal_error');
  await pullToRefresh();
  expect(await screen.findByText(/may be out of date/)).toBeOnTheScreen();
});

describe('filters', () => {
  const createDevices = () => [
    createDevice(createRunningFields()),
    createDevice({ id: 'pump-2', name: 'Süd Pump', status: 'offline' }),
    createSensor(),
  ];

  test.each([
    ['1 running', ['pump-1']],
    ['1 needs a look', ['pump-2']],
  ])('%s keeps only its devices', async (chipName, expectedIds) => {
    await renderHome({ devices: createDevices() });
    await pressControl(chipName, 'checkbox');
    expect(getTileIds()).toEqual(expectedIds);
  });

  test('search ignores letter case and accents', async () => {
    await renderHome({ devices: createDevices() });
    await pressControl('Search', 'checkbox');
    await fillField('Search devices and zones', 'SUD');
    expect(getTileIds()).toEqual(['pump-2']);
  });

  test.each([
    ['soil00000001', ['sensor-1']],
    ['pump 1', []],
  ])('a search for %j matches a serial only as a whole', async (searchText, expectedIds) => {
    await renderHome();
    await pressControl('Search', 'checkbox');
    await fillField('Search devices and zones', searchText);
    expect(getTileIds()).toEqual(expectedIds);
  });

  test('a filter without matches offers all devices', async () => {
    await renderHome();
    await pressControl('Favourites', 'checkbox');
    await pressControl('Show all devices');
    expect(getTileIds()).toEqual(['pump-1', 'sensor-1']);
  });

  test('a device starred on its screen is a favourite on Home', async () => {
    await renderHome();
    await pressControl(/^Soil probe/);
    await pressControl('Add to favourites');
    await pressControl('Back');
    await pressControl('Favourites', 'checkbox');
    expect(getTileIds()).toEqual(['sensor-1']);
  });
});

describe('offline', () => {
  const createApi = () => createFakeApi({ devices: [createDevice(createRunningFields())] });

  async function expectCachedHome() {
    const tile = await findTile();
    await tile.findByText(/^Was on at /);
    expect(tile.getByText('0.0 A')).toBeOnTheScreen();
    expect(tile.getByRole('switch')).toBeDisabled();
    expect(screen.getByRole('button', { name: /^No connection/ })).toBeDisabled();
  }

  test('values show their time and controls are disabled until the server is back', async () => {
    const { api } = await renderApp({ api: createApi() });
    await findTile();
    await act(async () => api.setReachable(false));
    await expectCachedHome();
    await act(async () => api.setReachable(true));
    await waitFor(() => expect(screen.getByRole('switch')).toBeEnabled());
  });

  test('a cold start shows the stored values', async () => {
    const { api, services } = await renderApp({ api: createApi() });
    const { storage } = services;
    await waitFor(() => expect([...storage.entries.values()].join()).toContain('North Pump'));
    screen.unmount();
    api.setReachable(false);
    await renderApp({ api, services: { storage } });
    await expectCachedHome();
  });
});

describe('with 500 devices in one zone', () => {
  const createDevices = () =>
    Array.from({ length: 500 }, (_, index) => createSensor({ id: `sensor-${index}` }));

  afterEach(() => jest.restoreAllMocks());

  test('the number of mounted tiles is bounded', async () => {
    await renderHome({ devices: createDevices() });
    await findTile('sensor-0');
    expect(getTileIds().length).toBeLessThan(50);
  });

  test('a poll that changes one reading renders one tile', async () => {
    const { api } = await renderHome({ devices: createDevices() });
    const tile = await findTile('sensor-3');
    await pullToRefresh();
    // A tile looks up its icon once per render.
    const getDeviceIcon = jest.spyOn(deviceIcons, 'getDeviceIcon');
    const mountedIds = getTileIds();
    api.state.devices[3].latestReadings[0] = createReading('soil_moisture', 48);
    await pullToRefresh();
    await tile.findByText('48.0 %');
    const renderedIds = getDeviceIcon.mock.calls.map(([device]) => device.id);
    expect(renderedIds.filter((id) => mountedIds.includes(id))).toEqual(['sensor-3']);
  });
});
