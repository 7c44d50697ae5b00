import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const TARGET_SELECTOR =
  'button, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=slider]';

/** axe accepts a target of 24 points. */
export function listSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(TARGET_SELECTOR)
    .evaluateAll(
      (targets: HTMLElement[], minSize) =>
        targets
          .filter(({ offsetWidth, offsetHeight }) => offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < minSize)
          .map(
            (target) =>
              `target of ${target.offsetWidth}x${target.offsetHeight}: ${target.ariaLabel ?? target.innerText}`,
          ),
      MIN_TARGET_SIZE,
    );
}

export async function listSeriousViolations(page: Page, ruleIds?: string[]): Promise<string[]> {
  const builder = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await (ruleIds ? builder.withRules(ruleIds) : builder).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`));
}
