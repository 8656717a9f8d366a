import { screen } from '@testing-library/react-native';
import { openClient } from '../../src/auth/openClient';
import { getMessageDraftKey } from '../../src/storage/messageDrafts';
import { PREFIXES } from '../../src/storage/storageFormat';
import {
  buildDraft,
  buildLockedDecision,
  getDateIn,
  getTimestampIn,
} from '../../test/builders';
import { buildHistory } from '../../test/historyBuilders';
import { flushUpdates, press, renderApp } from '../../test/renderApp';

/** Restarts the app and holds the read of the last of `decisions`, which must be a deferred one. */
async function renderDuringLoad(decisions, prepare) {
  const app = await renderApp({ decisions, prepare });
  const storage = app.services.keyValueStorage;
  const { getMany } = storage;
  const deferredKey = PREFIXES.decision + decisions.at(-1).id;
  let load;
  const released = new Promise((resolve, reject) => {
    load = { resolve, reject };
  });
  storage.getMany = async keys => {
    await (keys.includes(deferredKey) && released);
    return getMany(keys);
  };
  await app.restart();
  return {
    ...app,
    async finishLoad() {
      load.resolve();
      await flushUpdates();
    },
    async failLoad() {
      load.reject(new Error('disk error'));
      await flushUpdates();
    },
  };
}

function buildDrafts(fields = {}) {
  return Array.from({ length: 21 }, (_, index) =>
    buildDraft({ lastMessageAt: getTimestampIn(-index), ...fields }),
  );
}

test('Home shows the open decisions before the record is loaded', async () => {
  const locked = buildLockedDecision({ title: 'Hire Sam' });

  await renderDuringLoad([locked, ...buildHistory(21)]);

  expect(screen.getByText('Hire Sam')).toBeOnTheScreen();
});

test('Home does not list the typed reply of a deferred decision as a new one', async () => {
  const drafts = buildDrafts();
  const decisionId = drafts.at(-1).id;

  await renderDuringLoad(drafts, async ({ services }) => {
    const { database } = await openClient(services);
    await database.setValue(getMessageDraftKey(decisionId), {
      decisionId,
      text: 'Maybe in March',
      viaVoice: false,
      updatedAt: getTimestampIn(0),
    });
  });

  expect(screen.queryByText('Maybe in March')).toBeNull();
});

test('Home counts the decisions set aside only once all are loaded', async () => {
  const app = await renderDuringLoad(buildDrafts({ status: 'abandoned' }));
  expect(screen.queryByText('20')).toBeNull();

  await app.finishLoad();

  expect(screen.getByText('21')).toBeOnTheScreen();
});

test.each([
  ['Record', 'Loading your record', /21 of 21/],
  ['Decision type', 'Loading your decision type', /21 decisions/],
])('%s waits for every decision', async (tab, skeletonLabel, expected) => {
  const app = await renderDuringLoad(buildHistory(21));
  await press(tab);
  expect(screen.getByLabelText(skeletonLabel)).toBeOnTheScreen();

  await app.finishLoad();

  expect(screen.getAllByText(expected)[0]).toBeOnTheScreen();
});

test('Record does not ask for a connection to load stored decisions', async () => {
  const app = await renderDuringLoad(buildHistory(21));
  await app.setOnline(false);

  await press('Record');

  expect(screen.queryByText(/once you're connected/)).toBeNull();
});

test('an export waits for every decision', async () => {
  const app = await renderDuringLoad(buildHistory(21));
  await press('Settings');
  await press(/Export my data/);
  await press(/JSON/);

  await app.finishLoad();

  const { content } = app.services.sharing.state.getState().sharedFile;
  expect(JSON.parse(content).decisions).toHaveLength(21);
});

test('the reminders of a deferred decision stay scheduled', async () => {
  const locks = Array.from({ length: 21 }, (_, index) =>
    buildLockedDecision({ deadline: getDateIn(index + 2) }),
  );

  const { services } = await renderDuringLoad(locks, context =>
    context.services.push.state.setState({ hasApns: false }),
  );

  expect(services.localNotifications.state.getState().scheduled).toHaveLength(
    42,
  );
});

test('a failed load shows the storage error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await renderDuringLoad(buildHistory(21));

  await app.failLoad();

  expect(screen.getByText("Couldn't open your data")).toBeOnTheScreen();
});
