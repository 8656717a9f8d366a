import { AppState } from 'react-native';
import { observeTimeZone } from '../../src/native/observeTimeZone';

const HERMES_CACHE_ENTRY_COUNT = 32;

function setTimeZone(timeZone) {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ timeZone });
}

/** Starts in New York, and records each later read of a UTC offset. */
function startObserving() {
  setTimeZone('America/New_York');
  const getTimeZone = observeTimeZone();
  const readOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset');
  readOffset.mockClear();
  const countYearsRead = () =>
    new Set(readOffset.mock.contexts.map(date => date.getUTCFullYear())).size;
  return { getTimeZone, countYearsRead };
}

test('evicts the cached offsets when a read finds a new time zone', () => {
  const { getTimeZone, countYearsRead } = startObserving();
  setTimeZone('Asia/Tokyo');
  getTimeZone();
  expect(countYearsRead()).toBeGreaterThan(HERMES_CACHE_ENTRY_COUNT);
});

test('evicts the cached offsets on return to the foreground in a new time zone', () => {
  const { countYearsRead } = startObserving();
  const [, listener] = AppState.addEventListener.mock.lastCall;
  setTimeZone('Asia/Tokyo');
  listener('active');
  expect(countYearsRead()).toBeGreaterThan(HERMES_CACHE_ENTRY_COUNT);
});

test('keeps the cached offsets while the time zone is unchanged', () => {
  const { getTimeZone, countYearsRead } = startObserving();
  getTimeZone();
  expect(countYearsRead()).toBe(0);
});
