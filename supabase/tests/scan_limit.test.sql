begin;
create extension if not exists pgtap with schema extensions;
select plan(7);

insert into auth.users (id, email) values
  ('00000000-0000-4000-8000-0000000005c1', 'busy@example.com'),
  ('00000000-0000-4000-8000-0000000005c2', 'calm@example.com');

create function pg_temp.sign_in(id text) returns void language sql as $$
  select set_config('request.jwt.claim.sub', id, true),
         set_config('request.jwt.claims', json_build_object('sub', id)::text, true),
         set_config('role', 'authenticated', true)
$$;

select pg_temp.sign_in('00000000-0000-4000-8000-0000000005c1');
select is((select count(*) filter (where public.take_scan()) from generate_series(1, 125)), 120::bigint,
  'a user gets 120 scans');
select throws_ok('delete from public.scan_counts', '42501', null, 'a user cannot clear the count');
select throws_ok('select * from public.scan_counts', '42501', null, 'a user cannot read the counts');

reset role;
select pg_temp.sign_in('00000000-0000-4000-8000-0000000005c2');
select ok(public.take_scan(), 'another user is not held up');

reset role;
update public.scan_counts set since = since - interval '1 hour';
select pg_temp.sign_in('00000000-0000-4000-8000-0000000005c1');
select ok(public.take_scan(), 'an hour later the count starts again');

set local role anon;
select throws_ok('select public.take_scan()', '42501', null, 'a signed-out caller gets none');

reset role;
delete from auth.users where email in ('busy@example.com', 'calm@example.com');
select is_empty($$select 1 from public.scan_counts where user_id::text like '00000000-%'$$,
  'the count goes with the account');

select * from finish();
rollback;
