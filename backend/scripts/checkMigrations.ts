import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import * as schema from '../src/core/schema';
import { MIGRATIONS_DIRECTORY } from '../src/paths';

const metadataDirectory = join(MIGRATIONS_DIRECTORY, 'meta');
const snapshotNames = (await readdir(metadataDirectory)).filter((name) =>
  name.endsWith('_snapshot.json'),
);
const latestSnapshotFile = join(metadataDirectory, snapshotNames.sort().at(-1) ?? '');

const statements = await generateMigration(
  JSON.parse(await readFile(latestSnapshotFile, 'utf8')),
  generateDrizzleJson(schema, undefined, undefined, 'snake_case'),
);

if (statements.length > 0) {
  console.error('schema.ts has changes without a migration. Run `npm run migration -w backend`.');
  console.error(statements.join('\n'));
  process.exit(1);
}
