/* eslint-disable */
export async function getRun(...parameters: unknown[]): Promise<never> {
  throw new Error('Not implemented');
}
export async function listRuns(...parameters: unknown[]): Promise<never> {
  throw new Error('Not implemented');
}
