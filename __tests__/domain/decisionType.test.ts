import { getDeadlineInstant } from '../../src/domain/deadline';
import { computeDecisionType, formatDays } from '../../src/domain/decisionType';
import { getProfile } from '../../src/domain/decisionTypeProfiles';
import {
  buildHistory,
  buildLockedAfter,
  buildReopen,
  getTimestampAt,
} from '../../test/historyBuilders';

const HOUR_MS = 60 * 60 * 1000;
const SECOND_IN_DAYS = 1 / (24 * 60 * 60);

const EVIDENCE = { userMessageCount: 3, numericMessageCount: 3 };
const DEADLINE = { deadline: '2026-06-02' };
const DIALOGUE = { userMessageCount: 10 };

/** One decision per element of `fieldSets`, and five that count for no trigger. */
function computeWithTriggers(...fieldSets) {
  return computeDecisionType([
    ...fieldSets.map(fields => buildLockedAfter(1, fields)),
    ...buildHistory(5),
  ]);
}

function computeCategories(daysByCategory) {
  const decisions = Object.entries(daysByCategory).flatMap(
    ([category, dayCounts]) =>
      dayCounts.map(dayCount => buildLockedAfter(dayCount, { category })),
  );
  return computeDecisionType(decisions).categories;
}

test('is null with four closed decisions', () => {
  expect(computeDecisionType(buildHistory(4))).toBeNull();
});

test.each([
  [5, true],
  [9, true],
  [10, false],
])('with %i closed decisions, isProvisional is %s', (count, expected) => {
  expect(computeDecisionType(buildHistory(count)).isProvisional).toBe(expected);
});

describe('speed', () => {
  test.each([
    ['exactly 2 days', 'fast', 2],
    ['a second over 2 days', 'steady', 2 + SECOND_IN_DAYS],
    ['exactly 7 days', 'steady', 7],
    ['a second over 7 days', 'slow', 7 + SECOND_IN_DAYS],
  ])('a median of %s is %s', (_name, expected, daysToLock) => {
    const type = computeDecisionType(buildHistory(5, { daysToLock }));

    expect(type.axes.speed).toBe(expected);
  });

  test('uses the mean of the two middle values of an even count', () => {
    const decisions = [0, 0, 1, 9, 30, 90].map(days => buildLockedAfter(days));

    expect(computeDecisionType(decisions).medianDaysToLock).toBe(5);
  });

  test('measures to the first lock of a re-locked decision', () => {
    const reopens = [buildReopen({ previousLockedAt: getTimestampAt(1) })];
    const decisions = buildHistory(5, { daysToLock: 20, fields: { reopens } });

    expect(computeDecisionType(decisions).medianDaysToLock).toBe(1);
  });

  test('counts a lock stamped before the creation as 0 days', () => {
    const decisions = buildHistory(5, { daysToLock: -1 });

    expect(computeDecisionType(decisions).medianDaysToLock).toBe(0);
  });
});

describe('follow-through', () => {
  test.each([
    [4, 5, 'high'],
    [199, 250, 'mid'],
    [3, 6, 'mid'],
    [124, 250, 'low'],
  ])('%i of %i is %s', (actedOnCount, totalCount, expected) => {
    const type = computeDecisionType(
      buildHistory(totalCount, { actedOnCount }),
    );

    expect(type.axes.followThrough).toBe(expected);
  });
});

describe('trigger', () => {
  test.each([
    [3, 9, 1],
    [2, 2, 0],
    [3, 10, 0],
  ])(
    '%i of %i messages with a digit count %i times for evidence',
    (numericMessageCount, userMessageCount, expected) => {
      const type = computeWithTriggers(EVIDENCE, {
        numericMessageCount,
        userMessageCount,
      });

      expect(type.triggerCount - 1).toBe(expected);
    },
  );

  test.each([
    ['exactly 48 hours', 1, 48 * HOUR_MS],
    ['a millisecond over 48 hours', 0, 48 * HOUR_MS + 1],
  ])(
    'a lock %s before the deadline ends counts %i times',
    (_name, expected, leadMs) => {
      const deadline = '2026-06-10';
      const lockedAt = new Date(
        getDeadlineInstant(deadline).getTime() - leadMs,
      ).toISOString();

      const type = computeWithTriggers({ deadline, lockedAt });

      expect(type.triggerCount).toBe(expected);
    },
  );

  test('judges a re-locked decision by its last lock and deadline', () => {
    const reopens = [buildReopen({ previousLockedAt: getTimestampAt(-30) })];

    const type = computeWithTriggers({ ...DEADLINE, reopens });

    expect(type.axes.trigger).toBe('deadline');
  });

  test.each([
    [10, 1],
    [9, 0],
  ])(
    '%i user messages count %i times for dialogue',
    (userMessageCount, expected) => {
      expect(computeWithTriggers({ userMessageCount }).triggerCount).toBe(
        expected,
      );
    },
  );

  test('is the factor with the highest count', () => {
    const type = computeWithTriggers(EVIDENCE, DEADLINE, DIALOGUE, DIALOGUE);

    expect(type.axes.trigger).toBe('dialogue');
  });

  test('counts one decision for several factors', () => {
    const type = computeWithTriggers({ ...EVIDENCE, ...DEADLINE }, DEADLINE);

    expect(type).toMatchObject({
      axes: { trigger: 'deadline' },
      triggerCount: 2,
    });
  });

  test('a three-way tie goes to evidence', () => {
    const type = computeWithTriggers(DIALOGUE, DEADLINE, EVIDENCE);

    expect(type.axes.trigger).toBe('evidence');
  });

  test('a tie of deadline and dialogue goes to deadline', () => {
    expect(computeWithTriggers(DIALOGUE, DEADLINE).axes.trigger).toBe(
      'deadline',
    );
  });

  test('is dialogue when every count is 0', () => {
    expect(computeWithTriggers().axes.trigger).toBe('dialogue');
  });
});

describe('categories', () => {
  test('are those with the lowest and the highest median', () => {
    const actual = computeCategories({
      product: [4],
      pricing: [1, 1, 40],
      hiring: [10, 14],
    });

    expect(actual).toEqual({
      fastest: { category: 'pricing', medianDaysToLock: 1, decisionCount: 3 },
      slowest: { category: 'hiring', medianDaysToLock: 12, decisionCount: 2 },
    });
  });

  test('are null with one category', () => {
    expect(computeCategories({ pricing: [1, 2, 3, 4, 5] })).toBeNull();
  });

  test('are null when the medians are equal', () => {
    expect(
      computeCategories({ pricing: [1, 3, 5], hiring: [2, 4] }),
    ).toBeNull();
  });

  test('are null when the medians round to the same text', () => {
    expect(
      computeCategories({ pricing: [3, 3, 3], hiring: [3.01, 3.01] }),
    ).toBeNull();
  });

  test('a tie goes to the category with more decisions', () => {
    const actual = computeCategories({
      hiring: [1],
      product: [1, 1, 1],
      other: [9],
    });

    expect(actual.fastest.category).toBe('product');
  });
});

describe('the 27 types', () => {
  const allAxes = [1, 5, 10].flatMap(daysToLock =>
    [5, 3, 1].flatMap(actedOnCount =>
      [EVIDENCE, DEADLINE, DIALOGUE].map(
        fields =>
          computeDecisionType(
            buildHistory(5, { daysToLock, actedOnCount, fields }),
          ).axes,
      ),
    ),
  );

  test.each(['name', 'description'])(
    'are all reachable, each with its own %s',
    field => {
      const values = allAxes.map(axes => getProfile(axes)[field]);

      expect(new Set(values).size).toBe(27);
    },
  );

  test('steady, high and evidence is The Surveyor', () => {
    const axes = {
      speed: 'steady',
      followThrough: 'high',
      trigger: 'evidence',
    };

    expect(getProfile(axes).name).toBe('The Surveyor');
  });
});

test.each([
  [0, '1 minute'],
  [12 / 1440, '12 minutes'],
  [59.7 / 1440, '1 hour'],
  [0.25, '6 hours'],
  [0.99, '1 day'],
  [1.46, '1.5 days'],
  [12, '12 days'],
])('formats %d days as %s', (dayCount, expected) => {
  expect(formatDays(dayCount)).toBe(expected);
});
