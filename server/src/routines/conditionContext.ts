/* eslint-disable */
export async function checkDraftConditions(...parameters: unknown[]): Promise<never> {
  throw new Error('Not implemented');
}
