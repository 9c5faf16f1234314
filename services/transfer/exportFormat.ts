/** The fields that identify OhAlso's JSON export. */
export const EXPORT_HEADER = { format: 'ohalso-export', version: 1 } as const;

/** The copy of the JSON export inside the Markdown zip. */
export const EXPORT_JSON_ENTRY_NAME = 'ohalso.json';

/** Marks a VTODO whose repeat counts from completion, which an RRULE cannot express. */
export const REPEAT_FROM_DONE_PROPERTY = 'x-ohalso-repeat-from-done';
