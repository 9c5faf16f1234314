export const VACUUM_MIGRATION = `
  -- Has a row while the database file may hold purged text in unused page space.
  CREATE TABLE vacuum_requests (id INTEGER PRIMARY KEY) STRICT;

  -- For the purges of earlier versions.
  INSERT INTO vacuum_requests DEFAULT VALUES;
`;
