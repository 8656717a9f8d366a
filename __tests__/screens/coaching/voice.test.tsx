import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  MESSAGES_ROUTE,
  getMessageField,
  renderSession,
  sendMessage,
} from '../../../test/coaching';
import {
  advanceTime,
  press,
  flushUpdates,
  typeText,
} from '../../../test/renderApp';
import { TRANSCRIPT } from '../../../test/server/coachingRoutes';

const TRANSCRIBE_ROUTE = 'POST /transcribe';
const START_X = 340;

const getMicrophone = () =>
  screen.getByRole('button', { name: /Record a message|Stop recording/ });
const getTranscript = () => screen.getByLabelText('Transcript');

async function fireTouchEvent(eventName: string, pageX = START_X) {
  fireEvent(getMicrophone(), eventName, { nativeEvent: { pageX } });
  await flushUpdates();
}

async function holdMicrophone(durationMs: number) {
  await fireTouchEvent('responderGrant');
  await advanceTime(durationMs);
}

async function recordSpeech(durationMs = 1000) {
  await holdMicrophone(durationMs);
  await fireTouchEvent('responderRelease');
}

async function performAction(actionName: string) {
  fireEvent(getMicrophone(), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime(1000);
}

describe('recording', () => {
  test('shows the elapsed time', async () => {
    await renderSession();

    await holdMicrophone(3000);

    expect(screen.getByRole('timer')).toHaveTextContent('0:03');
  });

  test('is cancelled by a slide to the left', async () => {
    const { server, services } = await renderSession();
    await holdMicrophone(1000);

    await fireTouchEvent('responderMove', START_X - 100);
    expect(screen.getByText('Release to cancel')).toBeOnTheScreen();
    await fireTouchEvent('responderRelease', START_X - 100);

    expect(server.listRequests(TRANSCRIBE_ROUTE)).toEqual([]);
    expect(services.recorder.state.getState().clipCount).toBe(0);
  });

  test('stops by itself at 2:00', async () => {
    await renderSession();
    await holdMicrophone(119_000);
    expect(screen.getByRole('timer')).toHaveTextContent('1:59');

    await advanceTime(1000);

    expect(getTranscript()).toHaveDisplayValue(TRANSCRIPT);
  });

  test('shows "Hold to speak" after a short tap', async () => {
    await renderSession();

    await recordSpeech(0);

    expect(screen.getByText('Hold to speak')).toBeOnTheScreen();
  });

  test('does not upload silence', async () => {
    const { server, services } = await renderSession();
    services.recorder.state.setState({ input: 'silence' });

    await recordSpeech();

    expect(screen.getByText("We didn't hear anything")).toBeOnTheScreen();
    expect(server.listRequests(TRANSCRIBE_ROUTE)).toEqual([]);
  });

  test('explains a microphone that fails to start', async () => {
    const { services } = await renderSession();
    services.recorder.state.setState({ input: 'failure' });

    await recordSpeech();

    expect(screen.getByText(/Couldn't use the microphone/)).toBeOnTheScreen();
  });

  test('links to Settings when permission is denied', async () => {
    const { services } = await renderSession();
    services.recorder.state.setState({ answer: 'blocked' });
    await recordSpeech();
    expect(
      screen.getByText('Microphone access is off. You can still type.'),
    ).toBeOnTheScreen();

    await press('Settings');

    expect(services.device.state.getState().settingsOpenCount).toBe(1);
  });

  test('does not start when the permission prompt ended the touch', async () => {
    const { services } = await renderSession();
    let answerPrompt;
    services.recorder.requestPermission = () =>
      new Promise(resolve => (answerPrompt = resolve));
    await fireTouchEvent('responderGrant');
    await fireTouchEvent('responderTerminate');

    answerPrompt('granted');
    await flushUpdates();

    expect(screen.queryByRole('timer')).toBeNull();
    expect(screen.getByText('Hold to speak')).toBeOnTheScreen();
  });

  test('starts and stops with a screen-reader tap', async () => {
    await renderSession();

    await performAction('activate');
    await performAction('activate');

    expect(getTranscript()).toHaveDisplayValue(TRANSCRIPT);
  });

  test('is cancelled by a screen-reader action', async () => {
    const { server } = await renderSession();

    await performAction('activate');
    await performAction('cancel');

    expect(getMessageField()).toBeOnTheScreen();
    expect(server.listRequests(TRANSCRIBE_ROUTE)).toEqual([]);
  });

  test('ends with a transcript when the app goes to the background', async () => {
    await renderSession();
    const addListener = jest.mocked(AppState.addEventListener).mockClear();
    await holdMicrophone(1000);

    act(() =>
      addListener.mock.calls.forEach(([, listener]) => listener('background')),
    );
    await flushUpdates();

    expect(getTranscript()).toHaveDisplayValue(TRANSCRIPT);
  });

  test('ends with a transcript when the user leaves the screen', async () => {
    const { openSession } = await renderSession();
    await holdMicrophone(1000);

    await press('Back');
    await openSession();

    expect(getTranscript()).toHaveDisplayValue(TRANSCRIPT);
  });

  test('is kept when the connection drops during it', async () => {
    const { setOnline } = await renderSession();
    await holdMicrophone(1000);

    await setOnline(false);
    await fireTouchEvent('responderRelease');
    await setOnline(true);
    await press('Retry');

    expect(getTranscript()).toHaveDisplayValue(TRANSCRIPT);
  });
});

describe('transcription', () => {
  test('shows a pending bubble', async () => {
    const { server } = await renderSession();
    server.delay(TRANSCRIBE_ROUTE);

    await recordSpeech();

    expect(screen.getByText('Transcribing…')).toBeOnTheScreen();
  });

  test('deletes the clip after it succeeds', async () => {
    const { services } = await renderSession();

    await recordSpeech();

    expect(getTranscript()).toBeOnTheScreen();
    expect(services.recorder.state.getState().clipCount).toBe(0);
  });

  test('shows no bubble for an empty transcript', async () => {
    const { server } = await renderSession();
    server.intercept(TRANSCRIBE_ROUTE, () => ({ text: '' }));

    await recordSpeech();

    expect(screen.getByText("We didn't hear anything")).toBeOnTheScreen();
    expect(screen.queryByLabelText('Transcript')).toBeNull();
  });

  test.each(['Discard', 'Back'])(
    'keeps the clip of a failure until %s',
    async buttonName => {
      const { server, services } = await renderSession();
      server.timeOut(TRANSCRIBE_ROUTE);
      await recordSpeech();
      expect(services.recorder.state.getState().clipCount).toBe(1);

      await press(buttonName);

      expect(services.recorder.state.getState().clipCount).toBe(0);
    },
  );
});

describe('the transcript', () => {
  test('is sent as edited, with viaVoice', async () => {
    const { server } = await renderSession();
    await recordSpeech();

    await typeText('Transcript', 'Four hours a day.');
    await press('Send');

    expect(server.listRequests(MESSAGES_ROUTE)).toMatchObject([
      { body: { text: 'Four hours a day.', viaVoice: true } },
    ]);
  });

  test('does not mark the next typed message as viaVoice', async () => {
    const { server } = await renderSession();
    await recordSpeech();
    await press('Send');

    await sendMessage('Typed');

    expect(server.listRequests(MESSAGES_ROUTE)[1].body.viaVoice).toBe(false);
  });

  test('survives a kill', async () => {
    const { restart, openSession } = await renderSession();
    await recordSpeech();

    await restart();
    await openSession();

    expect(getTranscript()).toHaveDisplayValue(TRANSCRIPT);
  });

  test('returns to its bubble after a failed send', async () => {
    const { server } = await renderSession();
    server.timeOut(MESSAGES_ROUTE);
    await recordSpeech();

    await press('Send');

    expect(getTranscript()).toHaveDisplayValue(TRANSCRIPT);
  });

  test('stays whole over the limit, with Send disabled', async () => {
    const { server } = await renderSession();
    const text = 'a'.repeat(2100);
    server.intercept(TRANSCRIBE_ROUTE, () => ({ text }));

    await recordSpeech();

    expect(getTranscript()).toHaveDisplayValue(text);
    expect(screen.getByText('2,100 / 2,000')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('gives way to an empty field on Discard', async () => {
    await renderSession();
    await recordSpeech();

    await press('Discard');

    expect(getMessageField()).toHaveDisplayValue('');
  });
});
