/** Validates the API address of a production build and strips trailing slashes. */
export function parseApiUrl(value: string | undefined): string {
  if (!value?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, received "${value ?? ''}"`);
  }
  return value.replace(/\/+$/, '');
}
