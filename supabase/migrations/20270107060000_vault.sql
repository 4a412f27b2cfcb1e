-- The server holds an account's wrapped key and its encrypted records. It can read neither, so all it does is
-- keep them to their owner, order the writes, and refuse one that would overwrite what its sender has not seen.

create table public.profiles (
  id uuid primary key references auth.users (id) on delete cascade,
  format smallint not null check (format > 0),
  key_id uuid not null,
  key_salt text not null check (length(key_salt) <= 256),
  key_check text not null check (length(key_check) <= 256),
  wrapped_key text not null check (length(wrapped_key) <= 256),
  created_at timestamptz not null default now(),
  unique (id, key_id)
);

create table public.vault_records (
  user_id uuid not null default auth.uid(),
  record_id uuid not null,
  key_id uuid not null,
  format smallint not null check (format > 0),
  version integer not null check (version > 0),
  deleted boolean not null default false,
  nonce text not null check (length(nonce) <= 64),
  ciphertext text not null check (octet_length(ciphertext) <= 32768),
  -- The nonce of the row that this write replaced.
  base_nonce text check (length(base_nonce) <= 64),
  seq bigint not null default 0,
  -- When the server took the write. Merging uses the time inside the ciphertext.
  updated_at timestamptz not null default now(),
  primary key (user_id, record_id),
  -- A phone that still holds a deleted vault's key can upload nothing, not even into a new vault.
  foreign key (user_id, key_id) references public.profiles (id, key_id) on delete cascade
);

create unique index vault_records_in_order on public.vault_records (user_id, seq);

alter table public.profiles enable row level security;
alter table public.vault_records enable row level security;

-- Anonymous callers get an error and not an empty list, which the app could mistake for an empty account.
revoke all on public.profiles, public.vault_records from anon, authenticated;
grant select, insert, update (key_salt, key_check, wrapped_key) on public.profiles to authenticated;
grant select, insert, update (format, version, deleted, nonce, ciphertext, base_nonce, key_id)
  on public.vault_records to authenticated;
grant select, insert, update, delete on public.profiles, public.vault_records to service_role;

create policy "Users can use only their own profile" on public.profiles
  to authenticated using (id = (select auth.uid())) with check (id = (select auth.uid()));

create policy "Users can use only their own records" on public.vault_records
  to authenticated using (user_id = (select auth.uid())) with check (user_id = (select auth.uid()));

create function public.admit_record() returns trigger language plpgsql set search_path = '' as $$
begin
  -- Held until commit, so that one user's numbers become visible in order and a pull can skip none.
  perform pg_advisory_xact_lock(hashtextextended(new.user_id::text, 0));

  if tg_op = 'UPDATE' then
    if (new.nonce, new.ciphertext, new.version, new.deleted) = (old.nonce, old.ciphertext, old.version, old.deleted) then
      return null; -- The same write again, after a lost reply.
    end if;
    if new.version <= old.version or new.base_nonce is distinct from old.nonce then
      raise exception 'The record has changed since this write was made' using errcode = 'PT409';
    end if;
  end if;

  -- Never below the database's clock, so that after a restore new writes still lie past every phone's cursor.
  select greatest(coalesce(max(seq), 0) + 1, (extract(epoch from clock_timestamp()) * 1e6)::bigint)
    into new.seq from public.vault_records where user_id = new.user_id;
  new.updated_at := now();
  return new;
end $$;

create trigger admit_record before insert or update on public.vault_records
  for each row execute function public.admit_record();

-- Upserts each write on its own, so that one stale or oversized record does not hold back the rest.
create function public.push_records(vault_key_id uuid, writes jsonb) returns jsonb
language plpgsql set search_path = '' as $$
declare
  item jsonb;
  result jsonb;
  results jsonb[] := '{}';
begin
  if jsonb_array_length(writes) > 500 then
    raise exception 'At most 500 writes fit in one call' using errcode = 'PT413';
  end if;

  -- Taken out here because a block that catches an error gives up the locks that it took.
  perform pg_advisory_xact_lock(hashtextextended(auth.uid()::text, 0));

  for item in select jsonb_array_elements(writes) loop
    begin
      insert into public.vault_records (record_id, key_id, format, version, deleted, nonce, ciphertext, base_nonce)
      values ((item->>'id')::uuid, vault_key_id, (item->>'format')::smallint, (item->>'version')::integer,
              (item->>'deleted')::boolean, item->>'nonce', item->>'ciphertext', item->>'baseNonce')
      on conflict (user_id, record_id) do update
        set key_id = excluded.key_id, format = excluded.format, version = excluded.version, deleted = excluded.deleted,
            nonce = excluded.nonce, ciphertext = excluded.ciphertext, base_nonce = excluded.base_nonce;
      result := '{"outcome": "stored"}';
    exception
      when sqlstate 'PT409' then
        select jsonb_build_object('outcome', 'conflict', 'current', to_jsonb(stored)) into result
          from (select record_id as id, format, version, deleted, nonce, ciphertext from public.vault_records
                 where user_id = auth.uid() and record_id = (item->>'id')::uuid) stored;
      when check_violation or not_null_violation or data_exception then
        result := '{"outcome": "refused"}';
    end;
    results := results || (result || jsonb_build_object('id', item->'id'));
  end loop;
  return to_jsonb(results);
end $$;

revoke all on function public.admit_record, public.push_records from public, anon;
grant execute on function public.push_records to authenticated;
