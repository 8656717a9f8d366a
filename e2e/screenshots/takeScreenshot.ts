import type { Page } from '@playwright/test';

/** Captures the app without the dev panel's tab. */
export function takeScreenshot(page: Page, path?: string) {
  return page.screenshot({
    path,
    style: '[data-testid=dev-panel-toggle] { display: none }',
  });
}
