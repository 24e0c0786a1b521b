import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const FAILING_IMPACTS = ['serious', 'critical'];

async function listFindings(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html: html.slice(0, 300), failureSummary })),
    );
}

/** Polls, because text that is fading in or out has a lower contrast than when it has settled. */
export async function expectAccessible(page) {
  await expect
    .configure({ soft: true })
    .poll(() => listFindings(page), { message: 'Serious or critical axe findings' })
    .toEqual([]);
}
