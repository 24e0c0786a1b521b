/* eslint-disable */
export async function getRoutine(...parameters: unknown[]): Promise<never> {
  throw new Error('Not implemented');
}
export async function listRoutines(...parameters: unknown[]): Promise<never> {
  throw new Error('Not implemented');
}
