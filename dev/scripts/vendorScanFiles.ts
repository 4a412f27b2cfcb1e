// Run before `supabase functions deploy scan-card`. The scripts that start a local server do this themselves.
import { vendorScanFiles } from '../scan/vendor';

console.log(`Copied the recognition engines to ${vendorScanFiles()}`);
