import { AppState } from 'react-native';

/** More years than the 32 entries of Hermes's offset cache, all before any date of the app. */
const EVICTION_YEARS = Array.from({ length: 40 }, (_, index) => 1980 + index);

function readTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/**
 * Hermes caches the UTC offsets of `Date` and detects a new time zone only on a cache miss.
 * Its `resetTimezoneCache` is a C++ API that React Native does not call.
 */
function evictCachedOffsets(): void {
  for (const year of EVICTION_YEARS) {
    new Date(Date.UTC(year, 0)).getTimezoneOffset();
  }
  new Date().getTimezoneOffset();
}

/** Keeps `Date` in the device's time zone, and returns a function that reads that zone's name. */
export function observeTimeZone(): () => string {
  let previousTimeZone = readTimeZone();

  function getTimeZone(): string {
    const timeZone = readTimeZone();
    if (timeZone !== previousTimeZone) {
      previousTimeZone = timeZone;
      evictCachedOffsets();
    }
    return timeZone;
  }

  // Added before any screen's listener, so countdowns are recomputed in the new zone.
  AppState.addEventListener('change', getTimeZone);
  return getTimeZone;
}
