/** Ends a background job that is still running when the services are disposed. Not a failure. */
export class DatabaseClosedError extends Error {
  constructor() {
    super('Database is closed');
    this.name = 'DatabaseClosedError';
  }
}
