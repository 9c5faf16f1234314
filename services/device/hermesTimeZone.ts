/** Twice the number of intervals that Hermes caches. Dates over 19 days apart take one each. */
const EVICTION_MONTH_COUNT = 64;

/**
 * Makes `Date` use the system's current zone. Hermes caches UTC offsets (`LocalTimeOffsetCache`),
 * offers a reset only to C++, and otherwise notices a new zone only on a cache miss.
 */
export function refreshHermesTimeZone(): void {
  // Evicts the daylight saving intervals of the previous zone.
  for (let monthIndex = 0; monthIndex < EVICTION_MONTH_COUNT; monthIndex++) {
    new Date(Date.UTC(1970, monthIndex)).getTimezoneOffset();
  }
  // On this miss Hermes detects a new standard offset, which it uses from the next call.
  new Date().getTimezoneOffset();
}
