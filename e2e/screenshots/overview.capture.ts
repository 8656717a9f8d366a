import { readFile } from 'node:fs/promises';
import { setColorScheme, waitForStableLayout } from '../catalog/journey';
import { goBack } from '../catalog/steps';
import { ANSWERS, sendMessage, startDecision } from '../support/coaching';
import { openDecision } from '../support/decision';
import { expect, test } from '../support/phone';
import { takeScreenshot } from './takeScreenshot';

const OUTPUT_PATH = 'docs/images/screens.png';

// Rounding each color channel to 32 levels makes the file a third smaller.
const CHANNEL_LEVELS = Array.from(
  { length: 256 },
  (_, value) => (Math.round((value + 1) / 8) * 8 - 1) / 255,
);

async function buildPage(screens: { image: Buffer; textColor: string }[]) {
  const font = await readFile('assets/fonts/Inter-SemiBold.ttf', 'base64');
  const transferFunctions = ['R', 'G', 'B'].map(
    channel =>
      `<feFunc${channel} type="discrete" tableValues="${CHANNEL_LEVELS.join(
        ' ',
      )}" />`,
  );
  const figures = screens.map(
    ({ image, textColor }) => `
      <figure style="color: ${textColor}">
        <img src="data:image/png;base64,${image.toString('base64')}" />
      </figure>`,
  );
  return `
    <style>
      @font-face { font-family: Inter; src: url(data:font/ttf;base64,${font}); }
      body { display: flex; gap: 24px; width: max-content; margin: 0; }
      figure { position: relative; margin: 0; border: 1px solid #8885; border-radius: 48px; overflow: hidden; }
      figure::before { content: '9:41'; position: absolute; z-index: 1; top: 18px; left: 44px; font: 16px Inter; }
      img { display: block; width: 390px; filter: url(#posterize); }
    </style>
    <svg style="position: absolute">
      <filter id="posterize" color-interpolation-filters="sRGB">
        <feComponentTransfer>${transferFunctions.join('')}</feComponentTransfer>
      </filter>
    </svg>
    ${figures.join('')}`;
}

test.use({ deviceScaleFactor: 2 });

test("the README's picture", async ({ phone }) => {
  test.slow();
  const { page, getText } = phone;
  async function captureScreen(text: string, textColor = '#111318') {
    await expect(getText(text)).toBeVisible();
    await waitForStableLayout(page);
    return { image: await takeScreenshot(page), textColor };
  }

  await phone.start();
  await phone.seed({ scenario: 'history', closedCount: 8, isPro: true });
  await phone.seed({ scenario: 'sample' });
  const home = await captureScreen('Raise the team plan to $49');

  await openDecision(phone, 'Raise the team plan to $49');
  const detail = await captureScreen('You chose');
  await goBack(phone);

  await startDecision(phone);
  for (const answer of ANSWERS.slice(0, 2)) {
    await sendMessage(phone, answer);
  }
  const coaching = await captureScreen('Where you stand');
  await goBack(phone);

  await phone.openTab('Type');
  await setColorScheme(page, 'dark');
  const type = await captureScreen('Speed', '#F3F4F6');

  const canvas = await page.context().newPage();
  await canvas.setContent(await buildPage([coaching, home, detail, type]));
  await canvas
    .locator('body')
    .screenshot({ path: OUTPUT_PATH, omitBackground: true });
});
