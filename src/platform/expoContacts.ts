import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { toPermissionStatus } from '../app/permissions';
import type { Contacts } from '../app/services';

export const expoContacts: Contacts = {
  async pickContact() {
    try {
      const status = toPermissionStatus(await requestPermissionsAsync());
      if (status !== 'granted') return { status };
      const contact = await Contact.presentPicker();
      if (!contact) return { status: 'cancelled' };
      const emails = (await contact.getEmails()).flatMap(({ address }) => address || []);
      return { status: 'picked', emails: [...new Set(emails)] };
    } catch {
      // iOS rejects reading a contact that lies outside a limited-access selection.
      return { status: 'unavailable' };
    }
  },
};
