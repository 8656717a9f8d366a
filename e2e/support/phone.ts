import { type Page, test as baseTest, expect } from '@playwright/test';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** Operates the preview in `page` as a user with the dev panel would. */
export function createPhone(page: Page) {
  const getButton = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true });
  /** Covered screens stay in the document, so only visible text counts. */
  const getText = (text: string | RegExp) =>
    page.getByText(text, { exact: true }).filter({ visible: true });

  async function open() {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: SAFE_AREA_INSETS,
    });
    await page.goto('/?release');
    await page.waitForFunction('globalThis.environment');
  }

  /** Calls a `/dev` route as the app's user, as soon as the app has a token. */
  async function postDevelopmentRequest(path: string, body?: object) {
    await page.waitForFunction('globalThis.environment');
    await expect
      .poll(() =>
        page.evaluate(() =>
          environment.services.secureStorage.getItem('credentials'),
        ),
      )
      .toContain('"token":"');
    await page.evaluate(
      request => environment.developmentApi.post(...request),
      [path, body] as const,
    );
  }

  /** Merges `changes` into the state of the fake `name`; see dev/fakes. */
  async function setFakeState(name: string, changes: object) {
    await page.waitForFunction('globalThis.environment');
    await page.evaluate(
      ([fake, state]) => environment.fakes[fake].state.setState(state),
      [name, changes] as const,
    );
  }

  return {
    page,
    open,
    getButton,
    getText,
    setFakeState,
    postDevelopmentRequest,

    /** Opens a fresh install and goes through Onboarding. */
    async start() {
      await open();
      await getButton('Continue').click();
      await getButton('Start').click();
      await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
    },

    /** Adds sample data on the server and restarts the app, which pulls it. */
    async seed(sample: {
      scenario: string;
      closedCount?: number;
      isPro?: boolean;
    }) {
      await postDevelopmentRequest('/seed', sample);
      await page.reload();
    },

    restart: () => page.reload(),
    openTab: (name: string) => page.getByRole('tab', { name }).click(),
    setOnline: (isOnline: boolean) => setFakeState('network', { isOnline }),
    getFakeState: (name: string) =>
      page.evaluate(fake => environment.fakes[fake].state.getState(), name),
  };
}

export type Phone = ReturnType<typeof createPhone>;

/** An uncaught exception in the app fails the test. */
async function providePhone(
  page: Page,
  provide: (phone: Phone) => Promise<void>,
) {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  await provide(createPhone(page));
  expect(errors).toEqual([]);
}

/** `phone` and `secondPhone` are fresh installs on separate devices. */
export const test = baseTest.extend<{ phone: Phone; secondPhone: Phone }>({
  phone: ({ page }, provide) => providePhone(page, provide),
  secondPhone: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await providePhone(await context.newPage(), provide);
    await context.close();
  },
});

export { expect };
