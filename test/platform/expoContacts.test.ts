import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { expoContacts } from '../../src/platform/expoContacts';

jest.mock('expo-contacts', () => ({
  Contact: { presentPicker: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  requestPermissionsAsync.mockResolvedValue({ granted: true });
});

test('returns the distinct addresses of the picked contact', async () => {
  const emails = [{ address: 'sam@example.com' }, { address: 'sam@example.com' }, {}];
  Contact.presentPicker.mockResolvedValue({ getEmails: async () => emails });

  expect(await expoContacts.pickContact()).toEqual({
    status: 'picked',
    emails: ['sam@example.com'],
  });
});

test('reports a closed picker as cancelled', async () => {
  Contact.presentPicker.mockResolvedValue(null);

  expect(await expoContacts.pickContact()).toEqual({ status: 'cancelled' });
});

test.each([
  ['denied', true],
  ['blocked', false],
])('reports %s without opening the picker when canAskAgain is %s', async (status, canAskAgain) => {
  requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

  expect(await expoContacts.pickContact()).toEqual({ status });
  expect(Contact.presentPicker).not.toHaveBeenCalled();
});

test('reports an unreadable contact as unavailable', async () => {
  Contact.presentPicker.mockResolvedValue({ getEmails: () => Promise.reject(new Error()) });

  expect(await expoContacts.pickContact()).toEqual({ status: 'unavailable' });
});
