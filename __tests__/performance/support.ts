import * as appText from '../../src/components/AppText';
import { buildLockedDecision, buildTask, getDateIn } from '../../test/builders';

/**
 * Call it before the first render. Returns a function that resolves the distinct texts that
 * rendered, on any screen, during `action`.
 */
export function spyOnTextRenders() {
  const spy = jest.spyOn(appText, 'AppText');
  return async (action: () => Promise<unknown>) => {
    spy.mockClear();
    await action();
    return [...new Set(spy.mock.calls.map(([{ children }]) => children))];
  };
}

/** Its card is the first on Home, with the task "Call Sam". */
export function buildDecisionToTick() {
  return buildLockedDecision({
    deadline: getDateIn(2),
    tasks: [buildTask({ title: 'Call Sam' }), buildTask({ title: 'Sign' })],
  });
}
