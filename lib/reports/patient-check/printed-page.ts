/** Words that stand together on a line. Distances are in points, as a reader holds the page. */
export interface Cell {
  text: string;
  left: number;
  right: number;
}

export interface Line {
  /** The baseline, which grows down the page. */
  y: number;
  height: number;
  cells: Cell[];
}

/** A page's text as it is laid out, from the top, in whatever order the file draws it. */
export interface PrintedPage {
  lines: Line[];
  /** Nothing at all is drawn on it, not even a picture. */
  blank: boolean;
}
