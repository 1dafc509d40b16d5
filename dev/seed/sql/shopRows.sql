-- The setting seed.customer_count scales every table. The fixed seed makes the rows repeatable.
select setseed(0.42);

create function pg_temp.pick(variadic choices text[]) returns text language sql
return choices[1 + floor(random() * cardinality(choices))];

-- Times in the last 90 days, oldest first, with growth and a weekly cycle.
create function pg_temp.generate_times(rows_per_customer numeric)
returns table (id bigint, created_at timestamptz) language sql as $$
  select row_number() over (order by age_days desc),
    now() - (age_days + 0.3 * sin(age_days * 2 * pi() / 7)) * interval '1 day'
  from (
    select 90 * (1 - random() ^ 0.75) as age_days
    from generate_series(1, (current_setting('seed.customer_count')::int * rows_per_customer)::int)
  ) ages
$$;

insert into plans (name, monthly_price, features) values
  ('Basic', 0, '{}'),
  ('Plus', 4.99, '{free delivery}'),
  ('Studio', 14.99, '{free delivery,early access,trade prices}');

insert into products (name, sku, category, price, stock, attributes, is_published, created_at)
select design || ' ' || item, upper(left(design, 3) || '-' || left(item, 3)), category,
  base_price + floor(random() * 6), floor(random() * 240),
  jsonb_build_object('material', material, 'weight_grams', 80 + floor(random() * 600)),
  random() > 0.08, now() - interval '91 days' - random() * interval '200 days'
from unnest('{Dune,Fjord,Meadow,Harbour,Summit,Orchard,Lagoon,Ember}'::text[]) design,
  (values
    ('print', 'Wall art', 'paper', 34), ('canvas', 'Wall art', 'cotton', 79), ('notebook', 'Stationery', 'paper', 11.5),
    ('mug', 'Kitchen', 'stoneware', 13.99), ('throw', 'Textiles', 'wool', 58), ('tote', 'Bags', 'cotton', 17.25)
  ) items (item, category, material, base_price);

create temporary table signups as
select *, lower(replace(name, ' ', '.')) || id || '@example.com' as email, md5('user' || id)::uuid as user_id
from (
  select id, created_at,
    pg_temp.pick('Mara', 'Jonas', 'Amira', 'Theo', 'Priya', 'Luca', 'Ines', 'Kofi', 'Hana', 'Owen', 'Sofia', 'Emil')
      || ' ' ||
    pg_temp.pick('Lindqvist', 'Okafor', 'Rossi', 'Tanaka', 'Novak', 'Haddad', 'Silva', 'Walsh', 'Mehta', 'Dubois') as name
  from pg_temp.generate_times(1)
) names;

insert into auth.users (id, email, raw_app_meta_data, email_confirmed_at, last_sign_in_at, created_at)
select user_id, email, jsonb_build_object('provider', pg_temp.pick('email', 'email', 'google', 'apple')),
  case when random() > 0.07 then created_at end, created_at + random() * (now() - created_at), created_at
from signups order by id;

insert into customers (name, email, plan_id, country, settings, user_id, created_at)
select name, email, pg_temp.pick('1', '1', '1', '2', '2', '3')::bigint,
  pg_temp.pick('GB', 'GB', 'GB', 'US', 'US', 'DE', 'SE', 'FR', 'NL'),
  jsonb_build_object('locale', pg_temp.pick('en', 'en', 'de', 'sv', 'fr'), 'newsletter', random() > 0.4),
  user_id, created_at
from signups order by id;

-- Row n of a table with k rows a customer belongs to one of the first n / k customers, who had signed up by then.
create temporary table placed_orders as
select id, ceil((1 - random()) * id / 4)::bigint as customer_id, created_at, 1 + floor(random() ^ 2 * 4)::int as line_count
from pg_temp.generate_times(4);

create temporary table ordered_items as
select order_id, line_number, product_id, quantity, price as unit_price
from (
  select id as order_id, line_number, ceil((1 - random()) ^ 1.5 * 48)::bigint as product_id,
    1 + floor(random() ^ 3 * 3)::int as quantity
  from placed_orders, generate_series(1, line_count) line_number
) lines
join products on products.id = product_id;

insert into orders (customer_id, total, status, note, created_at)
select customer_id, total,
  case
    when placed.created_at > now() - interval '6 days' then pg_temp.pick('active', 'active', 'active', 'shipped')
    when random() < 0.08 then pg_temp.pick('cancelled', 'refunded')
    else pg_temp.pick('delivered', 'delivered', 'delivered', 'delivered', 'shipped', 'active')
  end::order_status,
  case when random() < 0.3 then pg_temp.pick('Gift wrap', 'Call first', 'Rear door', 'Leave with a neighbour') end,
  greatest(placed.created_at, customers.created_at)
from placed_orders placed
join customers on customers.id = customer_id
join (select order_id, sum(quantity * unit_price) as total from ordered_items group by 1) totals on order_id = placed.id
order by placed.id;

insert into order_items select * from ordered_items order by order_id, line_number;

insert into sessions (customer_id, device, ip_address, duration_seconds, created_at)
select ceil((1 - random()) * id / 5), pg_temp.pick('iPhone', 'iPhone', 'Android', 'Mac', 'Windows'),
  '203.0.113.0'::inet + floor(random() * 255)::int, 15 + floor(random() ^ 3 * 1500), created_at
from pg_temp.generate_times(5);

insert into events (name, session_id, properties, created_at)
select pg_temp.pick('page_view', 'page_view', 'page_view', 'search', 'add_to_basket', 'checkout'), id,
  jsonb_build_object('path', pg_temp.pick('/', '/new', '/wall-art', '/basket'), 'load_ms', 90 + floor(random() ^ 2 * 900)),
  least(now(), created_at + step * interval '20 seconds')
from sessions, generate_series(0, 2) step
order by id, step;

insert into support_tickets (subject, opened_by, order_id, priority, created_at, resolved_at)
select pg_temp.pick('Where is my order?', 'Change of address', 'Item arrived damaged', 'Invoice request'),
  customer_id, id, pg_temp.pick('low', 'normal', 'normal', 'normal', 'high', 'urgent')::ticket_priority, created_at,
  case when created_at < now() - interval '4 days' then created_at + random() * interval '3 days' end
from orders where random() < 0.04 order by id;
