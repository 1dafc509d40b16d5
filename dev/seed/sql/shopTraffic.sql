-- One visit: a session with its events, and sometimes a signup or an order.
with new_user as (
  insert into auth.users (email, email_confirmed_at, last_sign_in_at)
  select 'guest.' || left(gen_random_uuid()::text, 8) || '@example.com', now(), now() where random() < 0.04
  returning id, email
), new_customer as (
  insert into customers (name, email, plan_id, country, user_id)
  select 'Guest', email, (select min(id) from plans), 'GB', id from new_user
), new_session as (
  insert into sessions (customer_id, device, ip_address, duration_seconds)
  select id, 'iPhone', '203.0.113.7', 15 + floor(random() * 600) from customers order by random() limit 1
  returning id, customer_id
), new_events as (
  insert into events (name, session_id, properties)
  select 'page_view', id, jsonb_build_object('path', '/new', 'load_ms', 90 + floor(random() * 400))
  from new_session, generate_series(0, floor(random() * 5)::int)
), product as (
  select id, price from products order by random() limit 1
), new_order as (
  insert into orders (customer_id, total)
  select customer_id, price from new_session, product where (select random() < 0.15)
  returning id
)
insert into order_items (order_id, line_number, product_id, quantity, unit_price)
select new_order.id, 1, product.id, 1, price from new_order, product;
