import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../support/api/createFakeApi';
import { expectText, fillField, pressButton, pressRadio } from '../../../support/interactions';
import { renderApp, renderScreen } from '../../../support/render';

function renderFirstSiteForm(position = { status: 'unavailable' }) {
  const services = { locator: { getPosition: async () => position } };
  return renderApp({ api: createFakeApi({ sites: [] }), services });
}

async function searchPlace(text) {
  await pressButton('Search for a place');
  await fillField('Town or coordinates', text);
}

test('creates the first site at a typed place and opens Home', async () => {
  const { api } = await renderFirstSiteForm();
  await fillField('Site name', ' Long Acre ');
  await pressRadio('Mixed');
  await searchPlace('Here');
  await pressButton(/Hereford, England/);

  await pressButton('Create site');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  expect(api.getRequests('POST /sites')[0].body).toEqual({
    name: 'Long Acre',
    type: 'mixed',
    lat: 52.06,
    lon: -2.72,
    timezone: 'Europe/London',
  });
});

test('proposes the time zone of the GPS position', async () => {
  await renderFirstSiteForm({ status: 'located', lat: 52.1, lon: -2.7 });

  await pressButton('Use my location');

  await expectText('52.10° N, 2.70° W');
  await expectText('London');
});

test('names both missing fields', async () => {
  await renderFirstSiteForm();

  await pressButton('Create site');

  await expectText('Give the site a name');
  await expectText('Choose where the site is');
});

test('refuses a name of 61 characters', async () => {
  await renderFirstSiteForm();
  await fillField('Site name', 'a'.repeat(61));

  await pressButton('Create site');

  await expectText('Use 60 characters or fewer');
});

test('says when no place matches', async () => {
  await renderFirstSiteForm();

  await searchPlace('Nowhere');

  await expectText(/No such place/);
});

test.each([
  ['denied', 'Allow access'],
  ['unavailable', /Switch on location services/],
])('explains a location that is %s', async (status, expected) => {
  await renderFirstSiteForm({ status });

  await pressButton('Use my location');

  await expectText(expected);
});

test("links to the phone's settings when location is denied for good", async () => {
  const { services } = await renderFirstSiteForm({ status: 'blocked' });
  await pressButton('Use my location');

  await pressButton('Open phone settings');

  expect(services.openPhoneSettings).toHaveBeenCalled();
});

test('saves a changed time zone', async () => {
  const { api } = await renderScreen('EditSite');
  await pressButton(/Time zone/);
  await pressRadio(/New York/);

  await pressButton('Save');

  await expectText('Site saved');
  expect(api.state.sites[0].timezone).toBe('America/New_York');
});

test('asks before discarding an edit', async () => {
  await renderScreen('EditSite');
  await fillField('Site name', 'Other name');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Site name')).toHaveDisplayValue('Other name');
});

test('switches to an added site', async () => {
  await renderScreen('CreateSite');
  await fillField('Site name', 'Long Acre');
  await searchPlace('Here');
  await pressButton(/Hereford, England/);

  await pressButton('Create site');

  expect(await screen.findByRole('button', { name: 'Long Acre, switch site' })).toBeOnTheScreen();
});
