/* eslint-disable */
export async function createRoutine(...parameters: unknown[]): Promise<never> {
  throw new Error('Not implemented');
}
export async function deleteRoutine(...parameters: unknown[]): Promise<never> {
  throw new Error('Not implemented');
}
export async function setRoutinePause(...parameters: unknown[]): Promise<never> {
  throw new Error('Not implemented');
}
export async function updateRoutine(...parameters: unknown[]): Promise<never> {
  throw new Error('Not implemented');
}
