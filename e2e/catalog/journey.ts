import type { Locator, Page } from '@playwright/test';
import { type Phone, expect } from '../support/phone';

/** Reports a state of the app. `subject` is an element that only this state shows. */
export type Inspect = (name: string, subject: Locator) => Promise<void>;

/** Takes a fresh install through a series of states. */
export type Journey = (phone: Phone, inspect: Inspect) => Promise<void>;

const COLOR_SCHEMES = ['light', 'dark'] as const;
type ColorScheme = (typeof COLOR_SCHEMES)[number];
const TITLE_COLORS = { light: 'rgb(17, 19, 24)', dark: 'rgb(243, 244, 246)' };

export const JOURNEY_TIMEOUT_MS = 600_000;

const STABLE_FRAME_COUNT = 4;

/** Resolves once no control or heading has moved for several frames. */
export function waitForStableLayout(page: Page) {
  return page.evaluate(async requiredCount => {
    await document.fonts.ready;
    let previousLayout = '';
    let stableCount = 0;
    while (stableCount < requiredCount) {
      await new Promise(requestAnimationFrame);
      const elements = [...document.querySelectorAll('button, h1')];
      const layout = JSON.stringify(
        elements.map(element => element.getBoundingClientRect()),
      );
      stableCount = layout === previousLayout ? stableCount + 1 : 0;
      previousLayout = layout;
    }
  }, STABLE_FRAME_COUNT);
}

/**
 * Chromium drops the change event when a render reads the media query before it is dispatched,
 * so the switch is repeated until the app follows it.
 */
export async function setColorScheme(page: Page, scheme: ColorScheme) {
  const title = page.locator('h1').first();
  async function emulateScheme(colorScheme: ColorScheme) {
    await page.emulateMedia({ colorScheme });
    await waitForStableLayout(page);
  }
  await expect(async () => {
    await emulateScheme(scheme);
    const color = await title.evaluate(node => getComputedStyle(node).color);
    if (color !== TITLE_COLORS[scheme]) {
      await emulateScheme(scheme === 'light' ? 'dark' : 'light');
    }
    expect(color).toBe(TITLE_COLORS[scheme]);
  }).toPass({ timeout: 60_000 });
}

/** Runs `journey`, and calls `inspect` for each of its states in each color scheme. */
export function runJourney(
  journey: Journey,
  phone: Phone,
  inspect: (name: string, subject: Locator, scheme: string) => Promise<void>,
) {
  const { page } = phone;
  return journey(phone, async (name, subject) => {
    await expect(subject).toBeVisible();
    for (const colorScheme of COLOR_SCHEMES) {
      await setColorScheme(page, colorScheme);
      await inspect(name, subject, colorScheme);
    }
  });
}
