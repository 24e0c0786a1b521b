import { t } from 'i18next';

const MAX_LISTED_NAME_COUNT = 3;

/** "North Pump, Heater, Roof fan and 4 more" */
export function formatDeviceNames(devices: { name: string }[]): string {
  const names = devices
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map(({ name }) => name)
    .join(', ');
  const count = devices.length - MAX_LISTED_NAME_COUNT;
  return count > 0 ? t('home.namesAndMore', { names, count }) : names;
}
