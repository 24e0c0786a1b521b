/* eslint-disable */
export async function startManualRun(...parameters: unknown[]): Promise<never> {
  throw new Error('Not implemented');
}
export async function startTestRun(...parameters: unknown[]): Promise<never> {
  throw new Error('Not implemented');
}
export async function stopRuns(...parameters: unknown[]): Promise<never> {
  throw new Error('Not implemented');
}
