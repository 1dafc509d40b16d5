import { readFileSync } from 'node:fs';
import path from 'node:path';

export function readSqlFile(name: string): string {
  return readFileSync(path.join(__dirname, 'sql', `${name}.sql`), 'utf8');
}
