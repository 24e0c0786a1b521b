import type { Contacts } from '../../src/app/services';
import { getUrlParameter } from '../urlParameters';

/** Picks a fixed contact with two addresses; `?contacts=denied` or `blocked` refuses instead. */
export const browserContacts: Contacts = {
  async pickContact() {
    const status = getUrlParameter('contacts');
    if (status === 'denied' || status === 'blocked') return { status };
    return { status: 'picked', emails: ['robin@example.com', 'robin.hale@example.org'] };
  },
};
