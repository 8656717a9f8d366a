import {
  ANSWERS,
  getMessageField,
  getReplies,
  sendMessage,
  startDecision,
} from '../support/coaching';
import { type Phone, expect } from '../support/phone';
import type { Journey } from './journey';
import {
  closeSheet,
  getField,
  getSheet,
  getSkeleton,
  suspendRequests,
} from './steps';

async function startRecording(phone: Phone) {
  await phone.getButton('Record a message').hover();
  await phone.page.mouse.down();
}

/** Holds the microphone button for at least a second, and leaves it pressed. */
async function recordClip(phone: Phone) {
  await startRecording(phone);
  await expect(phone.page.getByRole('timer')).not.toHaveText('0:00');
}

export const visitCoaching: Journey = async (phone, inspect) => {
  const { page, getButton, getText } = phone;
  await phone.start();
  await startDecision(phone);
  await inspect('new', getText('What have you been putting off?'));

  const failRequests = await suspendRequests(phone, '**/messages');
  await getMessageField(phone).fill(ANSWERS[0]);
  await getButton('Send').click();
  await inspect('thinking', getSkeleton(phone, 'The coach is thinking'));
  await failRequests();
  await inspect('not-sent', getButton('Retry'));

  for (const answer of ANSWERS) {
    await sendMessage(phone, answer);
  }
  await inspect('ready', getText('Where you stand'));

  await getReplies(phone).first().hover();
  await page.mouse.down();
  await expect(getSheet(phone, "Coach's reply")).toBeVisible();
  await page.mouse.up();
  await inspect('reply-actions', getSheet(phone, "Coach's reply"));
  await closeSheet(phone, 'Copy');

  await phone.setOnline(false);
  await inspect('offline', getText('Offline: coaching needs a connection.'));
  await getButton('Delete draft').click();
  await inspect('delete-draft', getSheet(phone, 'Delete this draft?'));
};

export const visitVoice: Journey = async (phone, inspect) => {
  const { page, getButton, getText } = phone;
  await phone.start();
  await startDecision(phone);
  await sendMessage(phone, ANSWERS[0]);

  const failRequests = await suspendRequests(phone, '**/transcribe');
  await recordClip(phone);
  await inspect('recording', page.getByRole('timer'));
  await page.mouse.up();
  await inspect('transcribing', getText('Transcribing…'));
  await failRequests();
  await inspect('not-transcribed', getText("Couldn't transcribe that"));
  await getButton('Retry').click();
  await inspect('transcript', getField(phone, 'Transcript'));
  await getButton('Discard').click();

  await phone.setFakeState('recorder', { input: 'silence' });
  await recordClip(phone);
  await page.mouse.up();
  await inspect('silence', getText("We didn't hear anything"));

  await phone.setFakeState('recorder', { answer: 'blocked' });
  await getButton('Record a message').click();
  await inspect('permission-denied', getText(/^Microphone access is off/));
};
