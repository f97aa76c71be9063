import { serverNow } from '@/lib/clock';
import { deletionCalls } from '@/lib/deletion/contract';
import { dataCopyPage } from '@/lib/deletion/data-copy';
import type { DeletionRequest } from '@/lib/deletion/deletion-request';
import { receiptPage } from '@/lib/deletion/receipt';
import { ownAccountOf } from '@/services/people/accounts';
import type { Session } from '@/services/session/session';

/** A web page, since years of notifications would be a PDF too long for a phone to print. */
export async function saveDataCopy(session: Session, stillWanted: () => boolean) {
  const { lab, device } = session.ports;
  const records = await session.call(deletionCalls.copyOwnRecords, {});
  const page = dataCopyPage({
    lab,
    records,
    profile: session.profile.get(),
    account: ownAccountOf(session).get().value,
    now: serverNow(),
  });
  const path = `${session.user.id}/cache/data-copy`;
  const uri = await device.files.write(path, new TextEncoder().encode(page));
  if (!stillWanted()) return null;
  return device.sharing.save([{ uri, name: 'My Vialine data.html', mime: 'text/html' }]);
}

export async function shareReceipt(
  { ports }: Session,
  request: DeletionRequest,
  admin: string,
  stillWanted: () => boolean
) {
  const { lab, device } = ports;
  const pdf = await device.printToPdf(receiptPage(lab, request, admin), 'Deletion receipt.pdf');
  if (stillWanted()) await device.sharing.share([pdf]);
}
