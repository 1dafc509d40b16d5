-- Moves the shop's history forward, so that a database seeded weeks ago still has rows for today.
do $$
declare
  elapsed interval := now() - (select max(created_at) from events);
begin
  if elapsed > interval '6 hours' then
    update auth.users set
      created_at = least(now(), created_at + elapsed),
      email_confirmed_at = email_confirmed_at + elapsed,
      last_sign_in_at = least(now(), last_sign_in_at + elapsed);
    update support_tickets set created_at = least(now(), created_at + elapsed), resolved_at = resolved_at + elapsed;
    update customers set created_at = least(now(), created_at + elapsed);
    update orders set created_at = least(now(), created_at + elapsed);
    update sessions set created_at = least(now(), created_at + elapsed);
    update events set created_at = created_at + elapsed;
    analyze auth.users, support_tickets, customers, orders, sessions, events;
  end if;
end $$;
