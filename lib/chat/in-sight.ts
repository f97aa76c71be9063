/** Where something lies on the screen, from top to bottom. */
export interface Band {
  top: number;
  height: number;
}

/** A bubble's words fill its top two thirds. A very tall one counts once it fills a fifth of the view. */
export function isInSight(row: Band, view: Band): boolean {
  const shown =
    Math.min(row.top + row.height, view.top + view.height) - Math.max(row.top, view.top);
  return shown > 0 && shown >= Math.min((row.height * 2) / 3, view.height / 5);
}
