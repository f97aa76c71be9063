import { tzOffset } from '@date-fns/tz/tzOffset';
import { tzScan } from '@date-fns/tz/tzScan';

const YEARS = { start: new Date('2020-01-01'), end: new Date('2035-01-01') };

/** For each time zone that some code names: the times at which its offset changes, and to what. */
export function offsetsOfZonesIn(code: string) {
  const named = new Set([
    'UTC',
    ...(code.match(/(?<=["'])[A-Z]\w+(?:\/[A-Z][\w+-]+){1,2}(?=["'])/g) ?? []),
  ]);
  const zones = [...named].filter(
    zone => !Number.isNaN(tzOffset(zone, YEARS.start)) && !/[+-]\d/.test(zone)
  );
  return Object.fromEntries(
    zones.map(zone => [
      zone,
      [
        [null, tzOffset(zone, YEARS.start)],
        ...tzScan(zone, YEARS).map(it => [+it.date, it.offset]),
      ],
    ])
  );
}
