/* eslint-disable */
export async function previewTrigger(...parameters: unknown[]): Promise<never> {
  throw new Error('Not implemented');
}
