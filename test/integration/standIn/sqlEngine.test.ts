import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import {
  getConnectionString,
  OWNER_ROLE,
  type ConnectionOptions,
} from '../../../dev/standIn/database/connections';
import { executeSql } from '../../../dev/standIn/database/sqlEngine';
import { setUpStandIn } from '../../support/setUpStandIn';

const STATEMENTS: { query: string; parameters?: unknown[] }[] = [
  { query: 'select 1::int2 a, 9007199254740991::int8 b, 9007199254740992::int8 c, 1.50 d, 12::oid e' },
  { query: "select 0.1::float8 + 0.2 a, 'NaN'::float8 b, '-Infinity'::float4 c" },
  {
    query:
      "select timestamptz '2026-01-02 03:04:05.123456+02' a, date '0044-03-15 BC' b, interval '1 day 2 hours' c",
  },
  { query: "select '\\x00ff'::bytea a, point(1, 2) b, circle(point(1, 2), 3) c, null d, true e" },
  { query: `select '{"id": 9007199254740993, "p": 1.10}'::jsonb a, 'null'::json b` },
  {
    query:
      "select '{1}'::int8[] a, '{1.10}'::numeric[] b, '{x}'::name[] c, array[point(1, 2)] d, '{1 day}'::interval[] e",
  },
  {
    query:
      "select '{2026-01-02,NULL}'::date[] a, '{2026-01-02}'::timestamp[] b, '{2026-01-02}'::timestamptz[] c",
  },
  { query: 'select 1 a, 2 b, 3 a, 4 "2026", 5 "__proto__"' },
  { query: 'select 1 a; select 2 b where false' },
  { query: '-- only a comment' },
  { query: 'select $1 a, $2::int[] b', parameters: [5, [1, 2]] },
  { query: 'select $1; select 2', parameters: [1] },
  { query: 'select 1,\n  relnam from pg_class' },
  { query: 'select 1 +' },
  { query: "do $$ begin raise exception 'stop' using detail = 'why', hint = 'how'; end $$" },
];

const REFERENCE_SCRIPT = `
  import { PostgresMeta } from '@supabase/postgres-meta';
  const postgresMeta = new PostgresMeta({ connectionString: process.env.CONNECTION_STRING });
  const outcomes = [];
  for (const { query, parameters } of JSON.parse(process.argv[1])) {
    const { data, error } = await postgresMeta.query(query, { parameters });
    outcomes.push(JSON.stringify(error ? { errorMessage: error.formattedError } : { rows: data }));
  }
  await postgresMeta.end();
  console.log(JSON.stringify(outcomes));`;

const standIn = setUpStandIn();
let connection: ConnectionOptions;
let expectedOutcomes: string[];

beforeAll(async () => {
  const { databaseName } = await standIn.createProject();
  connection = { databaseName, role: OWNER_ROLE };
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--input-type=module', '--eval', REFERENCE_SCRIPT, JSON.stringify(STATEMENTS)],
    { env: { ...process.env, CONNECTION_STRING: getConnectionString(connection) } },
  );
  expectedOutcomes = JSON.parse(stdout);
}, 180_000);

test.each(STATEMENTS.map((statement, index) => ({ ...statement, index })))(
  'answers as postgres-meta does: $query',
  async ({ query, parameters, index }) => {
    expect(JSON.stringify(await executeSql(connection, query, parameters))).toBe(expectedOutcomes[index]);
  },
);
