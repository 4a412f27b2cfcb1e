begin;
create extension if not exists pgtap with schema extensions;
select plan(15);

-- Short names for ids: Ann is aaaaaaaa-aaaa-… and Ben is bbbbbbbb-bbbb-….
create function pg_temp.id(digit text) returns uuid language sql as $$ select repeat(digit, 32)::uuid $$;

create function pg_temp.sign_in(digit text) returns void language sql as $$
  select set_config('request.jwt.claim.sub', pg_temp.id(digit)::text, true),
         set_config('request.jwt.claims', json_build_object('sub', pg_temp.id(digit))::text, true);
$$;

create function pg_temp.upload(path text) returns void language sql as $$
  insert into storage.objects (bucket_id, name) values ('photos', path);
$$;

grant execute on function pg_temp.id, pg_temp.sign_in, pg_temp.upload to anon, authenticated;
insert into auth.users (id, email) values (pg_temp.id('a'), 'ann@example.com'), (pg_temp.id('b'), 'ben@example.com');
insert into profiles select pg_temp.id(digit), 1, pg_temp.id('c'), 'salt', 'check', 'key' from unnest('{a,b}'::text[]) digit;
-- Storage sets this for its own deletes, and newer versions refuse one without it.
set local storage.allow_delete_query = 'true';

select results_eq($$ select public, file_size_limit::int from storage.buckets where id = 'photos' $$,
  $$ values (false, 2 * 1024 * 1024 + 28) $$, 'the bucket is private and takes 2 MB, encrypted');

set local role authenticated;
select pg_temp.sign_in('a');
select lives_ok($$ select pg_temp.upload(pg_temp.id('a') || '/photo') $$, 'a user stores a photo in their folder');
select throws_ok($$ select pg_temp.upload('photo') $$, '42501', null, 'but not outside it');
select throws_ok($$ select pg_temp.upload(pg_temp.id('a') || '/deeper/photo') $$, '42501', null, 'nor in a folder within it');
select throws_ok($$ update storage.objects set name = pg_temp.id('b') || '/photo' $$, '42501', null, 'and cannot move it to another user');

select pg_temp.sign_in('b');
select is_empty($$ select name from storage.objects $$, 'a second user sees no photo');
select is_empty($$ update storage.objects set name = pg_temp.id('b') || '/photo' returning name $$, 'a second user takes no photo');
select is_empty($$ delete from storage.objects returning name $$, 'a second user removes no photo');
select throws_ok($$ select pg_temp.upload(pg_temp.id('a') || '/other') $$, '42501', null, 'a second user adds no photo for the first');

set local role anon;
select pg_temp.sign_in(null);
select is_empty($$ select name from storage.objects $$, 'an anonymous caller sees no photo');
select is_empty($$ update storage.objects set name = 'photo' returning name $$, 'an anonymous caller changes no photo');
select is_empty($$ delete from storage.objects returning name $$, 'an anonymous caller removes no photo');
select throws_ok($$ select pg_temp.upload(pg_temp.id('a') || '/other') $$, '42501', null, 'an anonymous caller adds no photo');

reset role;
delete from auth.users where id = pg_temp.id('b');
set local role authenticated;
select pg_temp.sign_in('b');
select throws_ok($$ select pg_temp.upload(pg_temp.id('b') || '/photo') $$, '42501', null, 'a deleted user''s token stores nothing');

select pg_temp.sign_in('a');
select isnt_empty($$ delete from storage.objects returning name $$, 'the owner still has the photo and can remove it');

select * from finish();
rollback;
