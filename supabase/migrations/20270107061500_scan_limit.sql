-- Scanning is the one costly thing that the server does, so each user gets a share. Only a count is kept.

create table public.scan_counts (
  user_id uuid primary key references auth.users (id) on delete cascade,
  since timestamptz not null default now(),
  scans integer not null default 1
);

-- With no policy and no grant, users reach this table only through take_scan.
alter table public.scan_counts enable row level security;
revoke all on public.scan_counts from anon, authenticated;

-- Counts a scan for the caller and says whether it may go ahead. 120 an hour is a drawer full of cards, with retakes.
create function public.take_scan() returns boolean language plpgsql security definer set search_path = '' as $$
begin
  delete from public.scan_counts where user_id = auth.uid() and since <= now() - interval '1 hour';
  insert into public.scan_counts as counted (user_id) values (auth.uid())
    on conflict (user_id) do update set scans = counted.scans + 1 where counted.scans < 120;
  return found;
end $$;

revoke all on function public.take_scan from public, anon;
grant execute on function public.take_scan to authenticated;
