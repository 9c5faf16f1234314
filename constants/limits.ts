import limits from './limits.json';

/** Stored as JSON because the config plugin also generates Android resources from these values. */
export const LIMITS = limits;

export const PAGE_SIZE = 40;

/** Row counts stop here and display as "99+", so counting cost does not grow with the library. */
export const MAX_DISPLAYED_COUNT = 99;
