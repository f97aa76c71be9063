import { randomInt } from 'es-toolkit/math/randomInt';

/**
 * "LAB-48201937", for a booked tube whose label another sample has. The client sees it, so it is
 * drawn at random: neither the label nor a count of clashes can be read from it.
 */
export const newLabNumber = (): string => `LAB-${randomInt(10_000_000, 100_000_000)}`;

/**
 * The label that a sample's tube came under: the booked one if the sample got a new code for it. It
 * is another patient's code, so the sample does not keep it, and no report or order goes by it.
 */
export const labelOnArrival = (code: string, booked: string | undefined): string =>
  booked && /^LAB-\d{8}$/.test(code) ? booked : code;
