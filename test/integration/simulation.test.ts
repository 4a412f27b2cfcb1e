import { connect } from '@/lib/supabase/client';
import { createAccount } from '../../dev/accounts/testAccount';
import { testServer } from '../../dev/supabase/localServer';
import { simulate } from '../simulation/schedule';

const SCHEDULES = Number(process.env.SPENDBY_SCHEDULES ?? 12);

test(`three phones lose nothing in ${SCHEDULES} schedules against the real server`, async () => {
  const local = testServer();
  const { key, phone } = await createAccount(local);
  const { remote } = await phone();
  const operator = connect({ url: local.url, anonKey: local.serviceKey });
  const table = () => operator.from('vault_records');
  const empty = () => table().delete().eq('user_id', key.userId).throwOnError();

  // The API cannot write sequence numbers, so a row that is put back gets a new one.
  const backUp = async () => {
    const { data: rows } = await table().select().eq('user_id', key.userId).order('seq').throwOnError();
    return async () => {
      await empty().gt('seq', rows.at(-1)?.seq ?? 0);
      await table().upsert(rows, { ignoreDuplicates: true }).throwOnError();
    };
  };
  const { faults, tally } = await simulate(SCHEDULES, async () => {
    await empty();
    return { key, remote, backUp };
  });
  expect(faults).toEqual([]);
  expect(Object.keys(tally)).toEqual(expect.arrayContaining(['crash', 'restore', 'lost push reply']));
});
