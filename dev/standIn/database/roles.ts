import { escapeLiteral } from 'pg';
import { OWNER_ROLE, READ_ONLY_ROLE, ROLE_PASSWORD, withServerLock } from './connections';

function buildRoleSql(role: string): string {
  return `
    do $$ begin
      if to_regrole('${role}') is null then create role ${role}; end if;
    end $$;
    alter role ${role} login bypassrls password ${escapeLiteral(ROLE_PASSWORD)};
    alter role ${role} set search_path = public, extensions;
    alter role ${role} set timezone = 'UTC';
    alter role ${role} set extra_float_digits = 0;
    alter role ${role} set statement_timeout = '120s';
    grant pg_read_all_data, pg_monitor to ${role};`;
}

/** Creates or updates the two roles. Concurrent changes to one role fail, hence the lock. */
export async function createRoles(): Promise<void> {
  await withServerLock('roles', client =>
    client.query(`
      ${buildRoleSql(OWNER_ROLE)}
      grant pg_write_all_data, pg_signal_backend to ${OWNER_ROLE};
      ${buildRoleSql(READ_ONLY_ROLE)}
      alter role ${READ_ONLY_ROLE} set default_transaction_read_only = on;`),
  );
}
