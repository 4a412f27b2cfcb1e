-- Anyone who can sign in can replace the profile. The proof is made with the vault key, so it lets the account's other
-- phones tell a change of passphrase from a profile that would shut them out.

alter table public.profiles add column key_proof text not null default '' check (length(key_proof) <= 256);

grant update (key_proof) on public.profiles to authenticated;
