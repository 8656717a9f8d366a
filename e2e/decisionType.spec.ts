import {
  createEmailAddress,
  linkEmail,
  signInWithEmail,
} from './support/account';
import { logOutcome } from './support/decision';
import { type Phone, expect, test } from './support/phone';

async function startWithFourClosed(phone: Phone) {
  await phone.start();
  await phone.seed({ scenario: 'history', closedCount: 4 });
  await phone.seed({ scenario: 'overdue' });
  await expect(phone.getButton('Log outcome')).toBeVisible();
  await phone.openTab('Type');
  await expect(phone.getText('4 of 5')).toBeVisible();
}

async function closeDecision(phone: Phone) {
  await phone.openTab('Home');
  await logOutcome(phone);
}

async function expectTypeShown(phone: Phone) {
  await phone.openTab('Type');
  await expect(
    phone.page.getByRole('heading', { name: /^The [A-Z][a-z]+$/ }),
  ).toBeVisible();
  await expect(phone.getText(/^(Fast|Steady|Slow)$/)).toBeVisible();
  await expect(phone.getText(/^(High|Mid|Low)$/)).toBeVisible();
  await expect(phone.getText(/^(Evidence|Deadline|Dialogue)$/)).toBeVisible();
}

/** Resolves when a pull returns a saved type that is based on five decisions. */
function waitForSavedType(phone: Phone) {
  return phone.page.waitForResponse(
    async response => {
      if (
        !response.url().includes('/sync?') ||
        response.request().method() !== 'GET'
      ) {
        return false;
      }
      const page = await response.json().catch(() => null);
      return page?.changes.user?.decisionType?.basedOnCount === 5;
    },
    { timeout: 60_000 },
  );
}

test('acceptance check 9: the fifth close unlocks the type', async ({
  phone,
}) => {
  await startWithFourClosed(phone);
  const savedType = waitForSavedType(phone);

  await closeDecision(phone);

  await expectTypeShown(phone);
  await savedType;
});

test('acceptance check 9: the fifth close unlocks the type offline, and it is saved on reconnect', async ({
  phone,
}) => {
  await startWithFourClosed(phone);
  await phone.setOnline(false);

  await closeDecision(phone);
  await expectTypeShown(phone);
  await phone.restart();
  await expectTypeShown(phone);

  const savedType = waitForSavedType(phone);
  await phone.setOnline(true);
  await savedType;
});

test("unlocks the type when another device's close arrives", async ({
  phone,
  secondPhone,
}) => {
  const email = createEmailAddress();
  await startWithFourClosed(phone);
  await linkEmail(phone, email);
  await signInWithEmail(secondPhone, email);
  await expect(phone.getText('4 of 5')).toBeVisible();

  await closeDecision(secondPhone);

  await expectTypeShown(phone);
});
