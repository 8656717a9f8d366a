import { set } from 'date-fns/set';
import * as decisionType from '../../src/domain/decisionType';
import * as reminders from '../../src/domain/reminders';
import * as statistics from '../../src/domain/statistics';
import { createMutation } from '../../src/sync/createMutation';
import { openLocalDatabase } from '../../src/storage/localDatabase';
import {
  buildDraft,
  buildLockedDecision,
  buildTask,
  getDateIn,
} from '../../test/builders';
import { buildConversation } from '../../test/coaching';
import { buildHistory } from '../../test/historyBuilders';
import { advanceTime, press, renderApp, typeText } from '../../test/renderApp';
import { buildDecisionToTick, spyOnTextRenders } from './support';

afterEach(() => jest.restoreAllMocks());

/** Renders Home with two cards and a draft, after a visit to each other tab. */
async function renderAllTabs({ decisions = [], prepare } = {}) {
  const listRenderedTexts = spyOnTextRenders();
  const draft = buildDraft({ title: 'Hire Alex?' });
  await renderApp({
    decisions: [
      buildDecisionToTick(),
      buildLockedDecision({
        title: 'End the retainer',
        tasks: [buildTask({ title: 'Give notice' })],
      }),
      draft,
      ...buildHistory(5),
      ...decisions,
    ],
    messages: buildConversation(draft.id, 20),
    prepare,
  });
  for (const tab of ['Record', 'Decision type', 'Home']) {
    await press(tab);
  }
  await advanceTime(1000);
  return listRenderedTexts;
}

const tickTask = () => press('Call Sam', 'checkbox');

describe('a tick', () => {
  test('renders no other card', async () => {
    const listRenderedTexts = await renderAllTabs();

    const texts = await listRenderedTexts(tickTask);

    expect(texts).toContain('1/2');
    expect(texts).not.toContain('End the retainer');
    expect(texts).not.toContain('Give notice');
  });

  test('renders no draft and nothing on the other tabs', async () => {
    const listRenderedTexts = await renderAllTabs();

    const texts = await listRenderedTexts(tickTask);

    expect(texts).not.toContain('Hire Alex?');
    expect(texts).not.toContain('Follow-through');
    expect(texts).not.toContain('Decision type');
  });

  test('computes no reminders', async () => {
    await renderAllTabs();
    const listReminders = jest.spyOn(reminders, 'listReminders');

    await tickTask();

    expect(listReminders).not.toHaveBeenCalled();
  });

  test('computes no statistics or type while a close is waiting offline', async () => {
    const decision = buildLockedDecision();
    await renderAllTabs({
      decisions: [decision],
      async prepare({ services }) {
        services.network.state.setState({ isOnline: false });
        const database = await openLocalDatabase(services.keyValueStorage);
        await database.enqueue([
          createMutation({
            type: 'closeDecision',
            decisionId: decision.id,
            lockId: decision.lockId,
            result: 'as_decided',
            note: '',
            value: 4,
          }),
        ]);
      },
    });
    const computeStatistics = jest.spyOn(statistics, 'computeStatistics');
    const computeType = jest.spyOn(decisionType, 'computeDecisionType');

    await tickTask();

    expect(computeStatistics).not.toHaveBeenCalled();
    expect(computeType).not.toHaveBeenCalled();
  });
});

test('a minute renders only the countdowns that change', async () => {
  jest.setSystemTime(set(Date.now(), { hours: 12, minutes: 30, seconds: 30 }));
  const listRenderedTexts = await renderAllTabs({
    decisions: [buildLockedDecision({ deadline: getDateIn(0) })],
  });

  const texts = await listRenderedTexts(() => advanceTime(60_000));

  expect(texts).toEqual(['11h 27m left']);
});

describe('typing in the composer', () => {
  async function listTextsRenderedByTyping(sessionName: string | RegExp) {
    const listRenderedTexts = await renderAllTabs();
    await press(sessionName);
    await typeText('Message', 'M');
    return listRenderedTexts(() => typeText('Message', 'Maybe'));
  }

  test('renders no message and nothing on the screens below', async () => {
    expect(await listTextsRenderedByTyping(/Hire Alex/)).toEqual([]);
  });

  test('renders nothing on the screens below a new decision', async () => {
    expect(await listTextsRenderedByTyping('New decision')).toEqual([]);
  });
});
