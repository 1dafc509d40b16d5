import { runUserSql, type RunRequest, type WriteConfirmation } from '../../../src/domain/queries/runQuery';
import { createTestRuntime, type TestRuntime } from '../../support/createTestRuntime';
import { setUpStandIn } from '../../support/setUpStandIn';
import type { TestProject } from '../../support/standIn';

const RESET_SQL = `
  drop schema public cascade;
  create schema public;
  create type mood as enum ('calm', 'very happy');
  create table orders as select id, 'new' as status from generate_series(1, 5000) id;
  create table sessions as select id from generate_series(1, 3) id;
  create function purge() returns void language sql as 'delete from sessions';
  create function close_order(order_id int) returns int language sql
    as $$ update orders set status = 'closed' where id = order_id returning id $$;
  create index on orders (id);
`;

/** Gives each test of a file a runtime, and a project with 5,000 orders, 3 sessions and two functions that write. */
export function setUpQueryProject() {
  const standIn = setUpStandIn();
  const context = { standIn } as { standIn: typeof standIn; project: TestProject } & TestRuntime;
  beforeAll(async () => {
    context.project = await standIn.createProject();
  });
  beforeEach(async () => {
    await context.project.query(RESET_SQL);
    Object.assign(context, await createTestRuntime({ standIn, project: context.project }));
  });

  /** Runs `sql` as the editor does, and gives every confirmation the answer `isConfirmed`. */
  async function runSql(
    sql: string,
    { isConfirmed = false, signal }: { isConfirmed?: boolean } & Pick<RunRequest, 'signal'> = {},
  ) {
    const confirmations: WriteConfirmation[] = [];
    const outcome = await runUserSql(context.runtime, {
      connectionId: context.connection.id,
      sql,
      signal,
      async confirmWrite(confirmation) {
        confirmations.push(confirmation);
        return isConfirmed;
      },
    });
    const result = outcome?.status === 'succeeded' ? outcome.result : null;
    return {
      outcome,
      confirmations,
      result,
      failure: outcome?.status === 'failed' ? outcome.failure : null,
      columnNames: result?.columns.map(column => column.name),
      texts: result?.rows.map(row => row.map(cell => cell.text)),
    };
  }

  async function countRows(fromSql: string): Promise<number> {
    return (await context.project.query(`select count(*)::int from ${fromSql}`))[0].count;
  }

  return { context, standIn, runSql, countRows };
}
