import { screen } from '@testing-library/react-native';
import { openClient } from '../../../src/auth/openClient';
import { getMessageDraftKey } from '../../../src/storage/messageDrafts';
import {
  buildClosedDecision,
  buildLockedDecision,
  buildMessage,
  buildTask,
  getDateIn,
  getTimestampIn,
} from '../../../test/builders';
import { press, renderApp } from '../../../test/renderApp';
import { renderDuringFirstPull } from '../../../test/renderDuringFirstPull';

async function openExportSheet() {
  await press('Settings');
  await press(/Export my data/);
}

async function exportFile({ services }, optionName) {
  await openExportSheet();
  await press(optionName);
  return services.sharing.state.getState().sharedFile;
}

async function exportJson(app) {
  return JSON.parse((await exportFile(app, /JSON/)).content);
}

test('shares the journal as a dated Markdown file', async () => {
  const app = await renderApp({
    decisions: [buildClosedDecision({ title: 'Drop the free plan' })],
  });

  expect(await exportFile(app, /Markdown journal/)).toEqual({
    name: `firmday-${getDateIn(0)}.md`,
    mimeType: 'text/markdown',
    content: expect.stringContaining('## Drop the free plan'),
  });
});

test('exports each decision whole, with its conversation', async () => {
  const decision = buildClosedDecision({ tasks: [buildTask()] });
  const messages = [buildMessage({ decisionId: decision.id })];
  const app = await renderApp({ decisions: [decision], messages });

  const { decisions } = await exportJson(app);

  expect(decisions).toEqual([{ ...decision, messages }]);
});

test('exports a change made offline', async () => {
  const tasks = [buildTask({ title: 'Call Sam' })];
  const app = await renderApp({ decisions: [buildLockedDecision({ tasks })] });
  await app.setOnline(false);
  await press('Call Sam', 'checkbox');

  const { decisions } = await exportJson(app);

  expect(decisions[0].tasks[0].done).toBe(true);
});

test('exports an unsent message', async () => {
  const draft = {
    decisionId: 'new',
    text: 'Should I hire?',
    updatedAt: getTimestampIn(0),
  };
  const app = await renderApp({
    async prepare({ services }) {
      const { database } = await openClient(services);
      await database.setValue(getMessageDraftKey('new'), draft);
    },
  });

  expect((await exportJson(app)).unsentMessages).toEqual([draft]);
});

test('leaves out the push token', async () => {
  const app = await renderApp({ user: { pushToken: 'device-token' } });

  expect((await exportJson(app)).user).not.toHaveProperty('pushToken');
});

describe('when the file cannot be shared', () => {
  async function failExport() {
    const app = await renderApp();
    jest
      .spyOn(app.services.sharing, 'shareFile')
      .mockRejectedValueOnce(new Error());
    await exportFile(app, /JSON/);
    return app;
  }

  test('says so', async () => {
    await failExport();

    expect(screen.getByText(/Couldn't export/)).toBeOnTheScreen();
  });

  test('succeeds on a retry', async () => {
    const { services } = await failExport();

    await press(/JSON/);

    expect(services.sharing.state.getState().sharedFile).not.toBeNull();
  });
});

test('warns that the file is incomplete during the first pull', async () => {
  await renderDuringFirstPull([buildClosedDecision()]);

  await openExportSheet();

  expect(screen.getByText(/still downloading/)).toBeOnTheScreen();
});
