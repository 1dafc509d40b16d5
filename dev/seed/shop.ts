import type { Client } from 'pg';
import type { SnippetInput } from '../standIn/types';
import { readSqlFile } from './sqlFiles';

export const SHOP_SNIPPETS: SnippetInput[] = [
  {
    name: 'Signups per day',
    favorite: true,
    sql: `select created_at::date as day, count(*) as signups
from auth.users
where created_at >= current_date - 13
group by 1
order by 1`,
  },
  {
    name: 'Revenue today',
    favorite: true,
    sql: `select coalesce(sum(total), 0) as revenue
from orders
where created_at >= current_date`,
  },
  {
    name: 'Best-selling products',
    sql: `select products.name, sum(quantity) as units
from order_items
join products on products.id = product_id
group by 1
order by 2 desc
limit 10`,
  },
  {
    name: 'Open support tickets',
    sql: `select id, subject, priority, created_at
from support_tickets
where resolved_at is null
order by priority desc, created_at`,
  },
  { name: 'Purge old sessions', sql: "delete from sessions\nwhere created_at < now() - interval '80 days'" },
];

/** Each customer brings 4 orders, 5 sessions and 15 events. */
export async function seedShop(client: Client, customerCount: number): Promise<void> {
  await client.query(readSqlFile('shopSchema'));
  await client.query("select set_config('seed.customer_count', $1, false)", [customerCount]);
  await client.query(readSqlFile('shopRows'));
  // Pending insert counts would otherwise be added to the live row counts that ANALYZE stores.
  await client.query('select pg_stat_force_next_flush()');
  await client.query(
    'analyze auth.users, plans, customers, products, orders, order_items, sessions, support_tickets, events',
  );
}
