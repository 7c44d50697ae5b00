import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

export async function listSeriousViolations(page: Page, ruleIds?: string[]): Promise<string[]> {
  const builder = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await (ruleIds ? builder.withRules(ruleIds) : builder).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`));
}
