import { getRadio, openTab } from '../support/app';
import { acknowledgeAlerts, startDevice, tapButtons, test } from './fixtures';

test('Alerts and History', async ({ page, sheet, demo, devConsole, openApp, capture }) => {
  const { owner, devices } = demo;
  await startDevice(owner, devices.Heater);
  await devConsole.updateDevice(devices['Air sensor'], { forcedReadings: { temperature: 38.4 } });
  await openApp(owner);
  await capture('alert-banner', 'Locked out', { includeNarrow: true });
  await tapButtons(page, 'View');
  await capture('alert-sheet', 'Open device');
  await tapButtons(sheet, 'Close');
  await openTab(page, 'Alerts');
  await capture('alerts', 'South Pump is offline', { includeNarrow: true });

  await acknowledgeAlerts(demo);
  await openTab(page, 'History');
  await capture('log', 'By the fail-safe', { includeNarrow: true });
  await tapButtons(page, 'All devices');
  await capture('device-picker', 'Show history of');
  await getRadio(sheet, 'Soil probe').tap();
  await tapButtons(page, 'Last 7 days');
  await capture('date-range', 'Or choose the days', { includeNarrow: true });
  await tapButtons(sheet, 'Close');
  await tapButtons(page, 'Export to CSV');
  await capture('export', 'Export and share');
});
