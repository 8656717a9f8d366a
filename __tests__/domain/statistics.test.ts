import { computeStatistics, getMedian } from '../../src/domain/statistics';
import { buildTask } from '../../test/builders';
import {
  buildHistory,
  buildLockedAfter,
  buildReopen,
  getTimestampAt,
} from '../../test/historyBuilders';

function buildDoneTasks(...dayCounts) {
  return dayCounts.map(dayCount =>
    buildTask({ done: true, doneAt: getTimestampAt(dayCount) }),
  );
}

describe('getMedian', () => {
  test('returns the middle of an odd count, in numeric order', () => {
    expect(getMedian([10, 2, 9])).toBe(9);
  });

  test('returns the mean of the two middle values of an even count', () => {
    expect(getMedian([100, 1, 2, 3])).toBe(2.5);
  });
});

describe('follow-through', () => {
  test('is null without a closed decision', () => {
    expect(computeStatistics([]).followThroughPercent).toBeNull();
  });

  test('is 0 when nothing was done', () => {
    const decisions = buildHistory(1, { actedOnCount: 0 });

    expect(computeStatistics(decisions).followThroughPercent).toBe(0);
  });

  test('counts a decision done differently as acted on', () => {
    const decisions = ['as_decided', 'differently', 'not_done'].map(result =>
      buildLockedAfter(0, {}, result),
    );

    expect(computeStatistics(decisions).followThroughPercent).toBe(67);
  });

  test('orders the flags by closing instant, whatever the UTC offset', () => {
    const decisions = [
      buildLockedAfter(0, { closedAt: '2026-07-01T20:00:00-08:00' }),
      buildLockedAfter(0, { closedAt: '2026-07-02T01:00:00Z' }, 'not_done'),
    ];

    expect(computeStatistics(decisions).actedOnFlags).toEqual([false, true]);
  });
});

describe('days to act', () => {
  test('measures to the task done earliest, not the first in the list', () => {
    const decision = buildLockedAfter(1, { tasks: buildDoneTasks(6, 2.5) });

    expect(computeStatistics([decision]).medianDaysToAct).toBe(1.5);
  });

  test('leaves out a decision without a done task', () => {
    const decisions = [
      buildLockedAfter(0, { tasks: buildDoneTasks(4) }),
      buildLockedAfter(0, { tasks: [buildTask()] }),
    ];

    expect(computeStatistics(decisions).daysToAct).toEqual([4]);
  });

  test('is null when no closed decision has a done task', () => {
    expect(computeStatistics(buildHistory(2)).medianDaysToAct).toBeNull();
  });

  test('measures from the first lock of a re-locked decision', () => {
    const decision = buildLockedAfter(9, {
      reopens: [1, 5].map(dayCount =>
        buildReopen({ previousLockedAt: getTimestampAt(dayCount) }),
      ),
      tasks: buildDoneTasks(10),
    });

    expect(computeStatistics([decision]).medianDaysToAct).toBe(9);
  });

  test('counts a task done before the lock as 0', () => {
    const decision = buildLockedAfter(2, { tasks: buildDoneTasks(1) });

    expect(computeStatistics([decision]).medianDaysToAct).toBe(0);
  });
});

describe('forecast', () => {
  test('is null with two confidences', () => {
    const decisions = [
      ...buildHistory(2, { fields: { confidence: 70 } }),
      ...buildHistory(5),
    ];

    expect(computeStatistics(decisions).forecast).toBeNull();
  });

  test('compares only the decisions that have a confidence', () => {
    const decisions = [
      ...[50, 70, 90].map(confidence => buildLockedAfter(0, { confidence })),
      ...buildHistory(3, { actedOnCount: 0 }),
    ];

    expect(computeStatistics(decisions).forecast).toMatchObject({
      expectedPercent: 70,
      actualPercent: 100,
    });
  });

  test.each([
    [44, 'overestimated'],
    [45, 'accurate'],
    [55, 'accurate'],
    [56, 'underestimated'],
  ])('rates %i percent against 50 as %s', (actedOnCount, expected) => {
    const decisions = buildHistory(100, {
      actedOnCount,
      fields: { confidence: 50 },
    });

    expect(computeStatistics(decisions).forecast.accuracy).toBe(expected);
  });
});
