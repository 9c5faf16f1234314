import { expect, test } from 'vitest';

import { SCHEMA_VERSION } from '@/services/database/migrations';
import { createTestApp } from '@/test/support/testApp';

import { downgradeSchema } from './schemaDowngrade';

const readSchema = (app) =>
  app.services.database.runRead((reader) =>
    reader.queryRows('SELECT name, sql FROM sqlite_schema ORDER BY name'),
  );

test.each(Array.from({ length: SCHEMA_VERSION - 1 }, (_, index) => index + 1))(
  'a downgrade to version %i migrates back to the same schema',
  async (version) => {
    const app = await createTestApp();
    const expectedSchema = await readSchema(app);

    await app.services.database.runTransaction((writer) => downgradeSchema(writer, version), {
      isSilent: true,
    });
    await app.restartApp();

    expect(await readSchema(app)).toEqual(expectedSchema);
  },
);
