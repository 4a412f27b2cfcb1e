export * from '../../../supabase/functions/_shared/scanContract';
