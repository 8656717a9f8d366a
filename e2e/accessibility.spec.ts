import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { JOURNEYS } from './catalog';
import { JOURNEY_TIMEOUT_MS, runJourney } from './catalog/journey';
import { expect, test } from './support/phone';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function listViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .exclude('[data-testid=dev-panel-toggle]')
    // The page has no frames, so axe needs no second page to merge their results in.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
  );
}

// Without motion, no text is measured in the middle of a fade.
test.use({ contextOptions: { reducedMotion: 'reduce' } });
test.describe.configure({ timeout: JOURNEY_TIMEOUT_MS });

for (const [journeyName, journey] of Object.entries(JOURNEYS)) {
  test(`${journeyName} meets WCAG 2.2 AA in light and dark`, ({ phone }) =>
    runJourney(journey, phone, async (name, _subject, scheme) => {
      const violations = await listViolations(phone.page);
      expect.soft(violations, `${name} in ${scheme}`).toEqual([]);
    }));
}
