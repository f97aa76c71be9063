/** Money is stored as rupees with two decimals and worked out in whole paise. */
export const toPaise = (rupees: number): number => Math.round(rupees * 100);
export const toRupees = (paise: number): number => paise / 100;

/** Digits in Indian groups: 1,23,456. */
export const formatCount = (count: number): string =>
  String(count).replace(/\B(?=(\d\d)*\d{3}$)/g, ',');

/** ₹1,23,456.50 */
export function formatMoney(rupees: number): string {
  const paise = Math.abs(toPaise(rupees));
  const fraction = String(paise % 100).padStart(2, '0');
  return `${rupees < 0 ? '−' : ''}₹${formatCount(Math.floor(paise / 100))}.${fraction}`;
}

/** A price in a list, where whole rupees drop their ".00". */
export const formatPrice = (rupees: number): string => formatMoney(rupees).replace(/\.00$/, '');

/** "12.5", "12,5" and "12.5 %" are one number. Anything else is NaN. */
export const parsePercent = (typed: string): number =>
  Number(/^(\d+(?:\.\d*)?|\.\d+)\s*%?$/.exec(typed.trim().replace(',', '.'))?.[1]);
