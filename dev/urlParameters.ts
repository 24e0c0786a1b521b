import { Platform } from 'react-native';

/** A query parameter of the browser preview's address; always null on a phone. */
export function getUrlParameter(name: string): string | null {
  return Platform.OS === 'web' ? new URLSearchParams(window.location.search).get(name) : null;
}
