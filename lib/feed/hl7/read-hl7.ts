import { formatCount } from '@/lib/money';

import { buildUpdates, setAside } from '../reading/build-updates';
import { type Envelope, MAX_MESSAGES, type ReadingOptions, Unreadable } from '../reading/statement';
import { shortened } from '../reading/text';
import { readTime } from '../reading/times';
import type { LabUpdate } from '../update';

import { firstNamed, named, ordersOf, runsFrom } from './groups';
import { personOf } from './patient';
import { readOrder, valuesAt } from './read-order';
import { readSegments } from './segments';

const ABOUT_SAMPLES = ['ORM', 'OML', 'ORU', 'OUL', 'SSU', 'MDM'];

/** Reads one HL7 v2 message, which may speak of several patients and samples. */
export function readHl7(bytes: Uint8Array, header: string, options: ReadingOptions): LabUpdate[] {
  const { timeZone } = options;
  const segments = readSegments(bytes, header);
  const [msh, another] = named(segments, 'MSH');
  if (!msh) throw new Unreadable('It is a batch with no messages.');
  if (another) {
    throw new Unreadable(
      `It is a batch that is damaged, or has more than ${formatCount(MAX_MESSAGES)} messages.`
    );
  }
  const [type = '', event = ''] = msh.components(9).join('_').toUpperCase().split('_', 2);
  const name = shortened([type, event].filter(Boolean).join('^'), 20);
  const envelope: Envelope = {
    kind: `HL7 ${name}`.trim(),
    controlId: msh.get(10) || null,
    sentAt: readTime(msh.get(7), timeZone),
    training: ['T', 'D'].includes(msh.get(11).toUpperCase()),
  };
  if (!type) return [setAside('It does not say what type of message it is, in MSH-9.', envelope)];

  return runsFrom(segments, 'PID').flatMap(own => {
    const [pid, pv1] = [firstNamed(own, 'PID'), firstNamed(own, 'PV1')];
    const person = personOf(pid, pv1);
    const aside = (cause: string) => ({
      ...setAside(cause, envelope),
      patientName: shortened(person.name ?? '', 120) || null,
    });
    if (!ABOUT_SAMPLES.includes(type)) return aside(`${name} is not a message about samples.`);

    const clientFields = [
      ...valuesAt(pv1, '3', '3.4', '39'),
      ...valuesAt(pid, '3.4'),
      ...valuesAt(msh, '4', '6'),
    ];
    const statements = ordersOf(own)
      .map(order => readOrder(order, { type, event }, timeZone))
      .filter(it => it.idFields.length > 0 || it.tests?.length || it.documents?.length)
      .map(it => ({ ...it, clientFields: [...(it.clientFields ?? []), ...clientFields] }));
    return statements.length > 0
      ? buildUpdates(envelope, person, statements, options)
      : aside('It names no order, tube or report.');
  });
}
