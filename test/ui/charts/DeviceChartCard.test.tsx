import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { DeviceChartCard } from '../../../src/ui/charts/DeviceChartCard';
import { ChartLabel } from '../../../src/ui/charts/ChartLabel';
import { ChartPath } from '../../../src/ui/charts/ChartPath';
import { createFakeApi } from '../../support/api/createFakeApi';
import { createDevice, createSensor } from '../../support/api/deviceFixtures';
import { createChartPoints } from '../../support/api/historyFixtures';
import { renderComponent } from '../../support/render';

const READINGS_ROUTE = 'GET /devices/{id}/readings';

async function renderCard(api, device = createDevice(), thresholds = []) {
  await renderComponent(<DeviceChartCard device={device} thresholds={thresholds} />, { api });
}

async function layOutChart() {
  const layout = { width: 340, height: 180 };
  fireEvent(await screen.findByRole('img'), 'layout', { nativeEvent: { layout } });
}

const getChartLabels = () =>
  screen.UNSAFE_getAllByType(ChartLabel).map(({ props }) => props.children);

test('the axis reaches a spike that the average hides', async () => {
  const chartPoints = createChartPoints([3, 3, 3]);
  chartPoints[1].max = 18;
  await renderCard(createFakeApi({ chartPoints }));
  await layOutChart();

  expect(screen.getByLabelText(/lowest 3.0 A, highest 18.0 A/)).toBeOnTheScreen();
  expect(getChartLabels()).toContain('20 A');
});

test('the line is broken at a gap', async () => {
  const chartPoints = createChartPoints([1, 2, 3, 4]);
  chartPoints[2].isAfterGap = true;
  await renderCard(createFakeApi({ chartPoints }));
  await layOutChart();

  const line = screen.UNSAFE_getAllByType(ChartPath).at(-1);
  expect(line.props.d.match(/[ML]/g)).toEqual(['M', 'L', 'M', 'L']);
});

test("a threshold is drawn in the user's units", async () => {
  const api = createFakeApi({ chartPoints: createChartPoints([20, 21]) });
  api.state.user.units = 'imperial';
  const thresholds = [{ metric: 'temperature', min: null, max: 35, severity: 'critical' }];
  await renderCard(api, createSensor({ metrics: ['temperature'] }), thresholds);
  await layOutChart();

  expect(getChartLabels()).toContain('Critical above 95 °F');
});

test('a touch reads out the nearest point, until the screen scrolls', async () => {
  await renderCard(createFakeApi({ chartPoints: createChartPoints([1, 2, 3.2]) }));
  await layOutChart();
  const touchArea = screen.getByTestId('chart-touch-area');

  fireEvent(touchArea, 'responderGrant', { nativeEvent: { locationX: 339 } });
  expect(screen.getByText(/^3.2 A · /)).toBeOnTheScreen();
  fireEvent(touchArea, 'responderTerminate');
  expect(screen.queryByText(/^3.2 A · /)).toBeNull();
});

test('choosing a metric and a range loads that chart', async () => {
  const api = createFakeApi();
  await renderCard(api, createSensor({ metrics: ['soil_moisture', 'temperature'] }));

  await userEvent.press(await screen.findByRole('checkbox', { name: 'Temperature' }));
  await userEvent.press(screen.getByRole('radio', { name: '7d' }));

  expect(await screen.findByText('No readings in the last 7 days.')).toBeOnTheScreen();
  expect(api.getRequests(READINGS_ROUTE).at(-1).query).toEqual({
    metric: 'temperature',
    range: '7d',
  });
});

test('an output shows how long it ran', async () => {
  await renderCard(createFakeApi({ runTime: { last24HoursSec: 245 * 60, days: [] } }));

  expect(await screen.findByText('Ran 4 h 05 min in the last 24 h')).toBeOnTheScreen();
});

test('an output without readings shows its run time per day', async () => {
  const days = [{ date: '2026-06-01', durationSec: 1200 }];
  await renderCard(
    createFakeApi({ runTime: { last24HoursSec: 0, days } }),
    createDevice({ metrics: [] }),
  );
  await layOutChart();

  expect(screen.getByLabelText('Run time per day: 20 min in all')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(ChartPath)).toHaveLength(1);
});

test('a chart that failed to load can be loaded again', async () => {
  const api = createFakeApi({ chartPoints: createChartPoints([1, 2]) });
  const handler = api.routes[READINGS_ROUTE];
  api.refuse(READINGS_ROUTE, 500, 'internal_error');
  await renderCard(api);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  api.routes[READINGS_ROUTE] = handler;
  await userEvent.press(retryButton);

  expect(await screen.findByRole('img')).toBeOnTheScreen();
});

test('a value from the cache is shown with its time', async () => {
  await renderComponent(<DeviceChartCard device={createDevice()} isCached thresholds={[]} />);

  expect(await screen.findByText(/^Current draw at /)).toBeOnTheScreen();
});
