begin;
create extension if not exists pgtap with schema extensions;
select plan(41);

-- Short names for ids: id('a') is aaaaaaaa-aaaa-…. Ann is a with key c, and Ben is b with key d.
create function pg_temp.id(digit text) returns uuid language sql as $$ select repeat(digit, 32)::uuid $$;

create function pg_temp.sign_in(digit text) returns void language sql as $$
  select set_config('request.jwt.claim.sub', pg_temp.id(digit)::text, true),
         set_config('request.jwt.claims', json_build_object('sub', pg_temp.id(digit))::text, true);
$$;

create function pg_temp.write(digit text, version bigint, nonce text, base text, ciphertext text default 'sealed')
returns jsonb language sql as $$
  select jsonb_build_array(jsonb_build_object('id', pg_temp.id(digit), 'format', 1, 'version', version,
    'deleted', false, 'nonce', nonce, 'ciphertext', ciphertext, 'baseNonce', base));
$$;

create function pg_temp.push(key text, writes jsonb) returns text language sql as $$
  select string_agg(result->>'outcome', ',') from jsonb_array_elements(public.push_records(pg_temp.id(key), writes)) result;
$$;

grant execute on function pg_temp.id, pg_temp.sign_in, pg_temp.write, pg_temp.push to anon, authenticated;
insert into auth.users (id, email) values (pg_temp.id('a'), 'ann@example.com'), (pg_temp.id('b'), 'ben@example.com');

set local role authenticated;
select pg_temp.sign_in('a');

-- The profile
select throws_ok($$ select pg_temp.push('c', pg_temp.write('1', 1, 'n1', null)) $$, '23503', null, 'records need a profile');
select lives_ok($$ insert into profiles values (pg_temp.id('a'), 1, pg_temp.id('c'), 'salt', 'check', 'key') $$, 'a user creates their profile');
select throws_ok($$ insert into profiles values (pg_temp.id('a'), 1, pg_temp.id('d'), 's', 'c', 'k') $$, '23505', null, 'a second profile is refused');
select throws_ok($$ update profiles set key_id = pg_temp.id('d') $$, '42501', null, 'the key id is fixed');
select throws_ok($$ update profiles set format = 2 $$, '42501', null, 'the format is fixed');
select throws_ok($$ delete from profiles $$, '42501', null, 'a user cannot delete their profile directly');
select throws_ok($$ update profiles set wrapped_key = repeat('k', 257) $$, '23514', null, 'an oversized key is refused');
select lives_ok($$ update profiles set key_salt = 'salt 2', key_check = 'check 2', wrapped_key = 'key 2', key_proof = 'proof 2' $$, 'the key can be wrapped anew');

-- Order and conflicts
select is(pg_temp.push('c', pg_temp.write('1', 1, 'n1', null) || pg_temp.write('2', 1, 'm1', null)), 'stored,stored', 'new records are stored');
select is(pg_temp.push('c', pg_temp.write('1', 1, 'n1', null)), 'stored', 'a write can be repeated');
select is((select string_agg(nonce, ',' order by seq) from vault_records), 'n1,m1', 'a repeat does not move the row');
select is(pg_temp.push('c', pg_temp.write('1', 3, 'n3', 'n1')), 'stored', 'a higher version on the stored row is taken');
select is(pg_temp.push('c', pg_temp.write('1', 2, 'x', 'n3')), 'conflict', 'a lower version is refused');
select is(pg_temp.push('c', pg_temp.write('1', 3, 'x', 'n3')), 'conflict', 'an equal version is refused');
select is(pg_temp.push('c', pg_temp.write('1', 9, 'x', 'n1')), 'conflict', 'a write based on an older row is refused');
select is(pg_temp.push('c', pg_temp.write('1', 9, 'x', null)), 'conflict', 'a write based on no row is refused');
select is(push_records(pg_temp.id('c'), pg_temp.write('1', 2, 'x', 'n1'))->0->'current',
  (pg_temp.write('1', 3, 'n3', null)->0) - 'baseNonce', 'a conflict returns the stored row');
select throws_ok($$ update vault_records set nonce = 'x', base_nonce = nonce $$, 'PT409', null, 'a direct update meets the same rule');
select is((select string_agg(nonce, ',' order by seq) from vault_records), 'm1,n3', 'only the accepted write moved its row to the end');
select throws_ok($$ update vault_records set seq = 1 $$, '42501', null, 'a user cannot renumber rows');
select throws_ok($$ delete from vault_records $$, '42501', null, 'a user cannot remove rows');
select throws_ok($$ select pg_temp.push('d', pg_temp.write('3', 1, 'x', null)) $$, '23503', null, 'a record under another key is refused');

-- Limits
select is(pg_temp.push('c', pg_temp.write('3', 1, 'x', null, repeat('x', 32769)) || pg_temp.write('4', 1, 'p1', null, repeat('x', 32768))),
  'refused,stored', 'an oversized record is refused and one of 32 KB beside it is stored');
select is(pg_temp.push('c', pg_temp.write('1', 4, 'x', 'n3', repeat('x', 32769))), 'refused', 'an oversized update is refused');
select is(pg_temp.push('c', pg_temp.write('5', 0, 'x', null) || pg_temp.write('5', 2147483648, 'x', null) || '[{"id": "?"}, {}]'),
  'refused,refused,refused,refused', 'malformed writes are refused one by one');
select throws_ok($$ select pg_temp.push('c', (select jsonb_agg('{}'::jsonb) from generate_series(1, 501))) $$, 'PT413', null, 'over 500 writes are refused');

-- A second user
select pg_temp.sign_in('b');
select is_empty($$ select id from profiles union all select record_id from vault_records $$, 'a second user reads nothing');
select is_empty($$ update profiles set wrapped_key = 'x' returning 1 $$, 'a second user changes no profile');
select is_empty($$ update vault_records set version = 99, base_nonce = nonce returning 1 $$, 'a second user changes no record');
select throws_ok($$ insert into profiles values (pg_temp.id('a'), 1, pg_temp.id('d'), 's', 'c', 'k') $$, '42501', null, 'a second user creates no profile for the first');
select throws_ok($$ insert into vault_records values (pg_temp.id('a'), pg_temp.id('6'), pg_temp.id('c'), 1, 1, false, 'x', 'x') $$,
  '42501', null, 'a second user adds no record for the first');
insert into profiles values (pg_temp.id('b'), 1, pg_temp.id('d'), 'salt', 'check', 'key');
select throws_ok($$ select pg_temp.push('c', pg_temp.write('1', 4, 'x', 'n3')) $$, '23503', null, 'a second user cannot push under the first one''s key');
select is(pg_temp.push('d', pg_temp.write('1', 1, 'ben', null)), 'stored', 'the same record id is a separate row for a second user');

-- No user
set local role anon;
select throws_ok($$ select from profiles $$, '42501', null, 'an anonymous read of profiles is an error');
select throws_ok($$ select from vault_records $$, '42501', null, 'an anonymous read of records is an error');
select throws_ok($$ select pg_temp.push('c', '[]') $$, '42501', null, 'an anonymous push is an error');

reset role;
select is_empty($$ select name from unnest('{profiles,vault_records}'::text[]) name
  where has_any_column_privilege('anon', name, 'insert, update') or has_table_privilege('anon', name, 'delete, truncate') $$,
  'anonymous callers can write nothing');
select is((select string_agg(nonce, ',' order by seq) from vault_records where user_id = pg_temp.id('a')), 'm1,n3,p1', 'the first user''s records are as they left them');
select is((select wrapped_key from profiles where id = pg_temp.id('a')), 'key 2', 'so is their profile');

delete from auth.users where id = pg_temp.id('a');
select is_empty($$ select 1 from vault_records where user_id = pg_temp.id('a') $$, 'deleting a user deletes their records');
select isnt_empty($$ select 1 from vault_records where user_id = pg_temp.id('b') $$, 'and nobody else''s');

select * from finish();
rollback;
