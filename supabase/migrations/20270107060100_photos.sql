-- Card photos are encrypted on the device and kept in a private bucket, one folder per user.

-- The limit is 2 MB of photo plus its nonce and tag.
insert into storage.buckets (id, name, public, file_size_limit, allowed_mime_types)
values ('photos', 'photos', false, 2 * 1024 * 1024 + 28, '{application/octet-stream}');

-- A deleted user's token stays valid until it expires, so storing a photo also takes a profile.
create policy "Users can use only their own photos" on storage.objects to authenticated
  using (bucket_id = 'photos' and (storage.foldername(name))[1] = (select auth.uid())::text)
  with check (
    bucket_id = 'photos'
    -- No deeper folders: deleting an account lists only this one.
    and storage.foldername(name) = array[(select auth.uid())::text]
    and exists (select 1 from public.profiles where profiles.id = (select auth.uid()))
  );
