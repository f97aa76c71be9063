import type { REASONS } from '@/lib/samples/reasons';

import type { UpdatedTest } from '../update';

import { firstNamed, named, type Order, type Tube } from './groups';

type State = UpdatedTest['state'];

export interface MessageType {
  type: string;
  event: string;
}

const lookUp =
  <Meaning extends string>(table: Partial<Record<Meaning, string>>) =>
  (code: string) =>
    (Object.keys(table) as Meaning[]).find(meaning =>
      table[meaning]?.split(' ').includes(code.toUpperCase())
    );

/** ORC-1 */
const orderControl = lookUp({
  cancelled: 'CA OC CR DC OD DR',
  rejected: 'UA',
  held: 'HD OH HR',
  released: 'RL OE OR',
});
/** ORC-5 */
const orderStatus = lookUp({ cancelled: 'CA DC', held: 'HD', in_progress: 'IP A CM' });
/** OBR-25. R is a result that nobody has verified, and M a correction that is not yet final. */
const resultStatus = lookUp<State>({
  ordered: 'O S',
  in_progress: 'I R N',
  preliminary: 'P A M',
  final: 'F',
  corrected: 'C',
  cancelled: 'X',
});
/** SPM-21, in the Desk's words, so that the client gets the same advice. */
const listedReason = lookUp<keyof typeof REASONS.reject>({
  Haemolysed: 'RH',
  Clotted: 'RC',
  'Insufficient sample': 'QS',
  'Leaked or broken': 'RB',
  Mislabelled: 'RA RE RI RM RS',
  'Too old': 'EX',
  Contaminated: 'RN',
});

export const rejectionOf = ({ spm }: Tube): string =>
  listedReason(spm.get(21)) ?? (spm.get(21, 9) || spm.get(21, 2) || spm.get(21));

export function holdOf({ orc }: Order) {
  const said = [orderControl(orc.get(1)), orderStatus(orc.get(5))];
  return said.find(it => it === 'held' || it === 'released');
}

/** What the analytes add to what the order says. One that was not done leaves the rest standing. */
function withAnalytes(stated: State | undefined, statuses: string[]): State | undefined {
  const some = (...codes: string[]) => statuses.some(it => codes.includes(it));
  const only = (...codes: string[]) => some(...codes) && statuses.every(it => codes.includes(it));
  if (some('W') && only('W', 'D', 'X', 'I', 'N')) return 'retracted';
  if (stated && stated !== 'final') return stated;
  if (some('C', 'W', 'D')) return 'corrected';
  if (some('P', 'S') || (some('F') && some('I', 'R'))) return 'preliminary';
  if (some('I', 'R')) return 'in_progress';
  if (only('X')) return stated ?? 'cancelled';
  return some('F', 'U') ? 'final' : stated;
}

/** An MDM message speaks of its document through its event and TXA. */
function stateOfDocument({ others }: Order, event: string, stated?: State): State | undefined {
  const txa = firstNamed(others, 'TXA');
  if (event === 'T11' || txa.get(19) === 'CA') return 'retracted';
  if (stated && stated !== 'final') return stated;
  const completion = txa.get(17);
  if (completion && !['AU', 'LA'].includes(completion)) return 'preliminary';
  if (/^T(0[5-9]|10)$/.test(event)) return 'corrected';
  return completion ? 'final' : stated;
}

export const isOrderMessage = ({ type }: MessageType) => type === 'ORM' || type === 'OML';

/** OBX-11. In an order, and where OBX-29 says so, an OBX is an answer from the requisition. */
const analyteStatuses = ({ others }: Order, message: MessageType) =>
  (isOrderMessage(message) || message.type === 'SSU' ? [] : named(others, 'OBX'))
    .filter(obx => obx.get(29) !== 'QST')
    .map(obx => obx.get(11).toUpperCase())
    .filter(Boolean);

/** Whether an order takes back any result that was given earlier. */
export const amends = (order: Order, message: MessageType) =>
  order.obr.get(25).toUpperCase() === 'M' ||
  analyteStatuses(order, message).some(it => ['C', 'W', 'D'].includes(it));

export function stateOf(order: Order, message: MessageType): State | undefined {
  const { orc, obr, tubes } = order;
  const ofResults = withAnalytes(resultStatus(obr.get(25)), analyteStatuses(order, message));
  const state =
    message.type === 'MDM' ? stateOfDocument(order, message.event, ofResults) : ofResults;
  if (state === 'retracted') return state;

  const [control, status] = [orderControl(orc.get(1)), orderStatus(orc.get(5))];
  const isCancelled = [control, status, state].includes('cancelled');
  if (!isCancelled && (state === 'preliminary' || state === 'final' || state === 'corrected')) {
    return state;
  }
  if (control === 'rejected' || (tubes.length > 0 && tubes.every(rejectionOf))) return 'rejected';
  if (isCancelled) return tubes.some(rejectionOf) ? 'rejected' : 'cancelled';
  return status === 'in_progress' ? status : state;
}
