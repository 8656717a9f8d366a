import { screen } from '@testing-library/react-native';
import * as statistics from '../../../src/domain/statistics';
import {
  buildClosedDecision,
  buildLockedDecision,
  buildTask,
  getDateIn,
} from '../../../test/builders';
import {
  buildHistory,
  buildLockedAfter,
  buildReopenedDecision,
  getTimestampAt,
} from '../../../test/historyBuilders';
import {
  press,
  renderApp,
  flushUpdates,
  typeText,
} from '../../../test/renderApp';
import { renderDuringFirstPull } from '../../../test/renderDuringFirstPull';

async function renderHistory(decisions, options) {
  const app = await renderApp({ decisions, ...options });
  await press('Record');
  return app;
}

async function searchHistory(query) {
  await press('Search');
  await typeText('Search your record', query);
}

function buildMixedHistory() {
  return [
    buildClosedDecision({ title: 'Close the café' }),
    buildReopenedDecision({ title: 'Build the mobile app' }),
  ];
}

afterEach(() => jest.restoreAllMocks());

describe('without a closed or reopened decision', () => {
  test('shows the empty state', async () => {
    await renderHistory([]);

    expect(
      screen.getByText('Your record starts with your first lock.'),
    ).toBeOnTheScreen();
  });

  test('shows a dash for both statistics', async () => {
    await renderHistory([]);

    expect(screen.getAllByText('—')).toHaveLength(2);
  });

  test('leads to the open decisions on Home', async () => {
    await renderHistory([buildLockedDecision()]);

    await press('See open decisions');

    expect(screen.getByRole('button', { name: 'Home' })).toBeSelected();
  });
});

describe('statistics', () => {
  test('shows 0% after one decision that was not done', async () => {
    await renderHistory(buildHistory(1, { actedOnCount: 0 }));

    expect(screen.getByText('0%')).toBeOnTheScreen();
  });

  test('counts the overdue and reopened decisions beside the rate', async () => {
    await renderHistory([
      ...buildMixedHistory(),
      buildLockedDecision({ deadline: getDateIn(-2) }),
      buildLockedDecision({ deadline: getDateIn(2) }),
    ]);

    expect(
      screen.getByText('Acted on 1 of 1\n1 overdue · 1 reopened'),
    ).toBeOnTheScreen();
  });

  test.each([
    [0, '0.0'],
    [1.46, '1.5'],
  ])('shows %d days to the first task as %s', async (dayCount, expected) => {
    const task = buildTask({ done: true, doneAt: getTimestampAt(dayCount) });
    await renderHistory([buildLockedAfter(0, { tasks: [task] })]);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('explains the dash when no closed decision has a done task', async () => {
    await renderHistory(buildHistory(1));

    expect(screen.getByText('No task ticked')).toBeOnTheScreen();
  });

  test('compares expected with actual follow-through', async () => {
    await renderHistory(buildHistory(3, { fields: { confidence: 50 } }));

    expect(
      screen.getByText('You deliver more than you expect'),
    ).toBeOnTheScreen();
  });

  test('says when the comparison covers only some decisions', async () => {
    await renderHistory([
      ...buildHistory(3, { fields: { confidence: 50 } }),
      ...buildHistory(1),
    ]);

    expect(
      screen.getByText('From the 3 decisions with a prediction'),
    ).toBeOnTheScreen();
  });

  test('does not recompute when a task of a locked decision is ticked', async () => {
    const computeStatistics = jest.spyOn(statistics, 'computeStatistics');
    const tasks = [buildTask({ title: 'Call Sam' })];
    await renderHistory([...buildHistory(2), buildLockedDecision({ tasks })]);
    await press('Home');

    await press('Call Sam', 'checkbox');

    expect(computeStatistics).toHaveBeenCalledTimes(1);
  });
});

describe('list', () => {
  test('shows the category, value and result of a closed decision', async () => {
    await renderHistory([buildClosedDecision({}, { result: 'differently' })]);

    expect(
      screen.getByRole('button', { name: /Raise the team plan/ }),
    ).toHaveTextContent(/Pricing · .+ · value 4\/5.*Differently/);
  });

  test('names the year of a month in an earlier year', async () => {
    await renderHistory([
      buildClosedDecision({ closedAt: '2020-03-15T12:00:00Z' }),
    ]);

    expect(screen.getByText('March 2020')).toBeOnTheScreen();
  });

  test('mounts only part of 1,000 decisions', async () => {
    await renderHistory(buildHistory(1000));

    expect(screen.getAllByText(/^Decision \d+$/).length).toBeLessThan(100);
  });

  test('filters by status', async () => {
    await renderHistory(buildMixedHistory());

    await press('Reopened', 'radio');

    expect(screen.getByText('Build the mobile app')).toBeOnTheScreen();
    expect(screen.queryByText('Close the café')).toBeNull();
  });

  test('shows a new close that the filter would hide', async () => {
    const { server } = await renderHistory(buildMixedHistory());
    await press('Reopened', 'radio');

    server.data.putDecision(buildClosedDecision({ title: 'End the lease' }));
    await flushUpdates();

    expect(await screen.findByText('End the lease')).toBeOnTheScreen();
  });

  test('opens the detail of a reopened decision', async () => {
    await renderHistory(buildMixedHistory());

    await press(/Build the mobile app/);

    expect(screen.getByText(/Two customers pushed back/)).toBeOnTheScreen();
  });

  test('says when the filter matches nothing', async () => {
    await renderHistory(buildHistory(1));

    await press('Reopened', 'radio');

    expect(screen.getByText('Nothing reopened')).toBeOnTheScreen();
  });

  test('clears a filter that matches nothing', async () => {
    await renderHistory(buildHistory(1));
    await press('Reopened', 'radio');

    await press('Show all');

    expect(screen.getByText('Decision 1')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('lists only the matches', async () => {
    await renderHistory(buildMixedHistory());

    await searchHistory('CAFE');

    expect(screen.getByText('Close the café')).toBeOnTheScreen();
    expect(screen.queryByText('Build the mobile app')).toBeNull();
  });

  test('quotes a match outside the title', async () => {
    await renderHistory([buildClosedDecision({}, { note: 'Zoë agreed.' })]);

    await searchHistory('zoe');

    expect(screen.getByText('Zoë agreed.')).toBeOnTheScreen();
  });

  test('says when nothing matches', async () => {
    await renderHistory(buildMixedHistory());

    await searchHistory('zebra');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });

  test('offers to search beyond the filter', async () => {
    await renderHistory(buildMixedHistory());
    await press('Reopened', 'radio');
    await searchHistory('cafe');

    await press('Search all');

    expect(screen.getByText('Close the café')).toBeOnTheScreen();
  });

  test('lists everything again once closed', async () => {
    await renderHistory(buildMixedHistory());
    await searchHistory('zebra');

    await press('Close search');

    expect(screen.getByText('Close the café')).toBeOnTheScreen();
  });
});

describe('during the first pull', () => {
  test('shows a skeleton instead of partial statistics', async () => {
    await renderDuringFirstPull(buildHistory(2));

    await press('Record');

    expect(screen.getByLabelText('Loading your record')).toBeOnTheScreen();
    expect(screen.queryByText('100%')).toBeNull();
  });

  test('says that loading needs a connection', async () => {
    const { setOnline } = await renderDuringFirstPull(buildHistory(2));
    await press('Record');

    await setOnline(false);

    expect(screen.getByText(/your record will load/)).toBeOnTheScreen();
  });
});
