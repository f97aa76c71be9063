import { parseAge } from '@/lib/samples/patient';

import {
  fieldValues,
  isCriticalFlag,
  isReportState,
  spaced,
  type Statement,
} from '../reading/statement';
import { readTime } from '../reading/times';
import type { UpdatedTest } from '../update';

import { documentsIn } from './documents';
import { firstNamed, named, type Order } from './groups';
import { doctorIn } from './patient';
import type { Segment } from './segments';
import { amends, holdOf, isOrderMessage, type MessageType, rejectionOf, stateOf } from './states';

/** LOINC's code for an age that is sent in place of a date of birth. */
export const AGE_CODE = '30525-0';
/** SAC-8: the tube is on an instrument, or has been. */
const AT_THE_LABORATORY = ['I', 'P', 'O', 'R', 'L', 'A'];

/** The values at places such as "2" or "21.10", each under its name: "ORC-21.10". */
export const valuesAt = (segment: Segment, ...places: string[]) =>
  places.flatMap(place => {
    const [field = 0, component] = place.split('.').map(Number);
    return fieldValues(`${segment.name}-${place}`, segment.get(field, component));
  });

function valueOf(obx: Segment): string {
  const parts = obx.components(5);
  const type = obx.get(2);
  if (type === 'ED' || type === 'RP') return '';
  if (type === 'SN') return parts.join('');
  return (/^C[WN]?E$/.test(type) && (parts[8] || parts[1])) || parts[0] || '';
}

const isStruckOut = (obx: Segment) => ['W', 'D', 'X'].includes(obx.get(11).toUpperCase());

const isCritical = (obx: Segment) =>
  obx.repetitions(8, 10).some(([flag]) => isCriticalFlag(flag)) && !isStruckOut(obx);

/** An order's values and notes, without the numbering and statuses that can change in a repeat. */
const contentOf = ({ obr, others }: Order, findings: Segment[]) =>
  [
    ...findings.map(obx => [
      obx.get(3),
      obx.repetitions(5),
      obx.get(6),
      obx.get(7),
      obx.get(8),
      isStruckOut(obx),
    ]),
    ...named(others.slice(others.indexOf(obr) + 1), 'NTE').map(nte => nte.repetitions(3)),
  ].join('\n');

function criticalsIn(flagged: Segment[], test: UpdatedTest) {
  return flagged.map(obx => {
    const [code = '', name, , , , , , , printed] = obx.components(3);
    const isTheTest = [test.code, ...test.otherCodes].includes(code) || name === test.name;
    const analyte = !isTheTest && (printed || name || code);
    // A unit such as 10^3/uL is often sent with its mark unescaped.
    const [unit, power] = obx.components(6);
    const wholeUnit = /^x?10$/i.test(unit ?? '') && power ? `${unit}^${power}` : unit || power;
    return { testCode: test.code, value: spaced(analyte, valueOf(obx), wholeUnit) };
  });
}

function detailsOf({ orc, obr, others }: Order): Statement['patient'] {
  const priorities = [obr.get(5), obr.get(27, 6), orc.get(7, 6), firstNamed(others, 'TQ1').get(9)];
  const age = named(others, 'OBX').find(obx => obx.get(3) === AGE_CODE);
  return {
    referringDoctor: doctorIn(obr, 16) || doctorIn(orc, 12),
    urgent: priorities.some(it => /^(S|A|STAT|ASAP|URGENT)$/i.test(it)),
    // UCUM's "a" is a year.
    patientAge: age && parseAge(spaced(valueOf(age), age.get(6).replace(/^a$/, 'y')).slice(0, 40)),
  };
}

export function readOrder(order: Order, message: MessageType, timeZone: string): Statement {
  const { orc, obr, tubes, others } = order;
  const [txa, results] = [firstNamed(others, 'TXA'), named(others, 'OBX')];
  const containers = tubes.flatMap(tube => tube.containers);
  const firstTime = (...texts: string[]) =>
    texts.map(text => readTime(text, timeZone)).find(time => time !== null) ?? null;

  const state = stateOf(order, message);
  const hold = holdOf(order);
  const isDropped = state === 'rejected' || state === 'cancelled';
  const reasons = [
    ...(state === 'rejected' ? tubes.map(rejectionOf) : []),
    orc.get(16, 2) || orc.get(16),
    // Under a result, a note is about the result.
    ...(state === 'corrected' ? [] : named(others, 'NTE').map(nte => nte.get(3))),
  ];
  const needsReason =
    isDropped || hold === 'held' || state === 'retracted' || state === 'corrected';
  const reason = (needsReason && reasons.find(Boolean)) || null;

  const { documents: carried, findings } = documentsIn(results);
  // A PDF that comes with an order is its requisition.
  const documents = isOrderMessage(message) && !isReportState(state) ? [] : carried;
  const flagged = results.filter(isCritical);
  // A critical result needs a test, so its analyte stands in where the order names none.
  const [mainCode, name, , otherCode = '', otherName] =
    [obr.components(4), ...flagged.map(obx => obx.components(3))].find(it => it.some(Boolean)) ??
    [];
  const code = mainCode || otherCode || name;
  // Some systems send the report under an order of its own, which is no test.
  const onlyCarriesReport =
    documents.length > 0 && flagged.length === 0 && /pdf/i.test(spaced(code, name));
  const test: UpdatedTest | null =
    code && !onlyCarriesReport
      ? {
          code,
          name: name || otherName || null,
          otherCodes: otherCode ? [otherCode] : [],
          state: state ?? (isOrderMessage(message) ? 'ordered' : 'in_progress'),
          ...(state === 'preliminary' && amends(order, message) && { amends: true }),
          content: contentOf(order, findings),
          reason,
          at: firstTime(obr.get(22), orc.get(9)),
        }
      : null;

  const tubeIds = [
    ...tubes.flatMap(({ spm }) => valuesAt(spm, '2', '2.2', '30', '31')),
    ...containers.flatMap(sac => valuesAt(sac, '1', '2', '3', '4')),
    // Some systems write SPM-2 as they do an order number, with their own name second.
  ].filter(it => it.field !== 'SPM-2.2' || ![orc.get(2, 2), obr.get(2, 2)].includes(it.value));
  const isOnInstrument = containers.some(sac => AT_THE_LABORATORY.includes(sac.get(8)));

  return {
    idFields: [
      ...valuesAt(obr, '2', '3', '18', '20'),
      ...valuesAt(orc, '2', '3', '4'),
      ...tubeIds,
      ...(message.type === 'MDM' ? valuesAt(txa, '14', '15') : []),
    ],
    tubes: tubeIds.map(it => it.value),
    // A reflex test or a susceptibility panel is on its parent's tube, unless it names its own.
    links: tubeIds.length > 0 ? [] : obr.components(29).filter(Boolean),
    accessioned: Boolean(test && (obr.get(3) || orc.get(3))),
    clientFields: [
      ...valuesAt(orc, '21', '21.3', '21.10', '17', '13', '13.4', '2.2', '12'),
      ...valuesAt(obr, '16'),
    ],
    patient: detailsOf(order),
    collectedAt: firstTime(...tubes.map(({ spm }) => spm.get(17)), obr.get(7)),
    receivedAt: firstTime(
      ...tubes.map(({ spm }) => spm.get(18)),
      obr.get(14),
      ...(isOnInstrument ? containers.map(sac => sac.get(7)) : [])
    ),
    sample: !test && isDropped ? state : (hold ?? (isOnInstrument ? 'received' : null)),
    reason,
    tests: test ? [test] : [],
    critical: test && state !== 'retracted' ? criticalsIn(flagged, test) : [],
    documents,
    ...(!test && isReportState(state) && { report: state }),
  };
}
