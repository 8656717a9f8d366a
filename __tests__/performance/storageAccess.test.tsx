import { screen } from '@testing-library/react-native';
import { buildLockedDecision, buildMessage } from '../../test/builders';
import { buildHistory } from '../../test/historyBuilders';
import { press, renderApp } from '../../test/renderApp';
import { buildDecisionToTick } from './support';

const METHODS = ['getAllKeys', 'getMany', 'setMany', 'removeMany'];

const DATASETS = [
  ['closed', count => buildHistory(count)],
  [
    'locked',
    count => Array.from({ length: count }, () => buildLockedDecision()),
  ],
];

/** Returns the arguments of each storage call that `action` causes, by method. */
async function recordStorageCalls(decisions, action) {
  const app = await renderApp({
    decisions: [buildDecisionToTick(), ...decisions],
    messages: decisions.map(({ id }) => buildMessage({ decisionId: id })),
  });
  const spies = METHODS.map(method => [
    method,
    jest.spyOn(app.services.keyValueStorage, method),
  ]);
  await action(app);
  screen.unmount();
  return Object.fromEntries(
    spies.map(([method, spy]) => [method, spy.mock.calls.map(([arg]) => arg)]),
  );
}

describe.each(DATASETS)('with 1,000 %s decisions', (_, buildDecisions) => {
  const recordStart = () =>
    recordStorageCalls(buildDecisions(999), app => app.restart());

  test('a start reads two batches for the first frame, then one per 500 decisions', async () => {
    const { getAllKeys, getMany } = await recordStart();

    expect(getAllKeys).toHaveLength(1);
    expect(getMany).toHaveLength(4);
  });

  test('the first frame needs at most 21 decisions', async () => {
    const { getMany } = await recordStart();
    const [, preloadedKeys] = getMany;

    expect(preloadedKeys.length).toBeLessThanOrEqual(21);
  });

  test('a start writes nothing', async () => {
    expect(await recordStart()).toMatchObject({ setMany: [], removeMany: [] });
  });

  test('a tick and its sync access as many keys as with 10', async () => {
    async function countKeys(decisionCount) {
      const calls = await recordStorageCalls(
        buildDecisions(decisionCount - 1),
        () => press('Call Sam', 'checkbox'),
      );
      return METHODS.map(method =>
        calls[method].map(keys => Object.keys(keys).length),
      );
    }
    const expected = await countKeys(10);

    expect(await countKeys(1000)).toEqual(expected);
    expect(expected.flat()).not.toEqual([]);
  });
});
