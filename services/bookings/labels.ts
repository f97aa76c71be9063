import { chunk } from 'es-toolkit/array/chunk';
import { getDocsFromServer } from 'firebase/firestore';
import pLimit from 'p-limit';

import type { Filter } from '@/lib/live/query';
import type { Row } from '@/lib/live/view';
import { readKnown } from '@/lib/stored';
import { buildQuery } from '@/services/live/build-query';
import { countOnServer } from '@/services/live/count-on-server';
import type { LiveStore } from '@/services/live/live-store';
import { samplesOf } from '@/services/samples/store';
import { explainRefusal } from '@/services/session/format';
import type { Session } from '@/services/session/session';
import { explainLockOut } from '@/services/session/standing';

import { bookingsOf } from './store';

/** As many values as an `in` filter takes. */
const CODES_A_QUERY = 30;
/** Starting all of a spreadsheet's queries together would hold up the screen. */
const QUERIES_AT_ONCE = 3;

async function withCodes<T extends Row>({ session, source }: LiveStore<T>, codes: string[]) {
  async function read(some: string[]) {
    const where: Filter[] = [...source.scope, ['code', 'in', some]];
    const query = { collection: source.collection, where };
    // Nearly every label is free, and a count does not wait for the listeners to reconnect.
    if ((await countOnServer(session.db, query)) === 0) return [];
    return readKnown(source.schema, (await getDocsFromServer(buildQuery(session.db, query))).docs);
  }
  const limit = pLimit(QUERIES_AT_ONCE);
  const reads = chunk(codes, CODES_A_QUERY).map(some => limit(read, some));
  return (await Promise.all(reads).finally(limit.clearQueue)).flat();
}

/** What has these labels in the account's whole history. No other account is asked about. */
export async function fetchLabelHolders(session: Session, codes: string[]) {
  const [samples, bookings] = await Promise.all([
    withCodes(samplesOf(session), codes),
    withCodes(bookingsOf(session), codes),
  ])
    .catch(explainRefusal(session.db))
    .catch(explainLockOut(session));
  return { samples, bookings };
}
