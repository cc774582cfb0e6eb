// A phone cannot read the SQL files, so their statements are bundled as JSON.

import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrations = readMigrationFiles({ migrationsFolder: 'migrations' }).map(({ sql }) =>
  sql.map((statement) => statement.trim()),
);
writeFileSync('src/database/migrations.json', `${JSON.stringify(migrations, null, 2)}\n`);
