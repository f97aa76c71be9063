import { withSuffix } from '@/lib/samples/follow-on';

/** "LV-240185-B1" and up, for a booked tube whose label another sample has. */
export const newCodeFor = (label: string, n: number): string => withSuffix(label, `B${n}`);

/**
 * The label that a sample's tube came under: the booked one if the sample got a new code for it. It
 * is another patient's code, so the sample does not keep it, and no report or order goes by it.
 */
export function labelOnArrival(code: string, booked: string | undefined): string {
  const n = /-B(\d+)$/.exec(code)?.[1];
  return booked && n && newCodeFor(booked, Number(n)) === code ? booked : code;
}
