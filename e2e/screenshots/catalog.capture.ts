import { JOURNEYS } from '../catalog';
import {
  JOURNEY_TIMEOUT_MS,
  runJourney,
  waitForStableLayout,
} from '../catalog/journey';
import { test } from '../support/phone';
import { takeScreenshot } from './takeScreenshot';

// Journeys continue on the last display, so it is the default one.
const DISPLAYS = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];

test.describe.configure({ timeout: JOURNEY_TIMEOUT_MS });

for (const [journeyName, journey] of Object.entries(JOURNEYS)) {
  test(journeyName, async ({ phone }) => {
    const { page } = phone;
    const devTools = await page.context().newCDPSession(page);

    await runJourney(journey, phone, async (name, subject, scheme) => {
      for (const { width, height, insets } of DISPLAYS) {
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await page.setViewportSize({ width, height });
        await waitForStableLayout(page);
        await subject.evaluate(element =>
          element.scrollIntoView({ block: 'nearest' }),
        );
        await takeScreenshot(
          page,
          `screenshots/${width}x${height}-${scheme}/${journeyName}.${name}.png`,
        );
      }
    });
  });
}
