import type { Cell, Line } from '@/lib/reports/patient-check/printed-page';

import { transformBox, viewOf } from './geometry';
import { HYPHENS, type Word, WRAPPED_HYPHEN } from './page-text';
import type { SeenAnnotation } from './read-annotations';

type Run = Cell & Omit<Line, 'cells'>;

// In heights of the text.
const [TOUCHING, WIDEST_SPACE, SAME_LINE, DESCENT] = [0.1, 0.75, 0.4, 0.2];
/** Text that runs another way, such as up the margin, is laid out far below the rest. */
const NEXT_DIRECTION = 100_000;
const NOTE_LINE_HEIGHT = 12;
const ORIGIN = { x: 0, y: 0, width: 0, height: 0 };

/** Where a word is for a reader who has turned the page to read it. */
function placeWord({ text, angle, first, last }: Word): Run {
  const eighths = Math.round(angle / (Math.PI / 4)) % 8;
  const turn = viewOf(ORIGIN, (4 - Math.floor(eighths / 2)) % 4).toPage;
  const [start, end] = [transformBox(first, turn), transformBox(last, turn)];
  const y = start.y + start.height * (1 - DESCENT) + eighths * NEXT_DIRECTION;
  return { text, left: start.x, right: end.x + end.width, y, height: start.height };
}

/** A form field's or a stamp's lines are taken to be in the middle of its box. */
function placeNote({ box, text }: SeenAnnotation): Run[] {
  const lines = text.split(/[\r\n]+/).filter(Boolean);
  const height = NOTE_LINE_HEIGHT;
  const top = -(box.y + box.height / 2) - (lines.length * height) / 2;
  return lines.map((line, index) => ({
    text: line,
    left: box.x,
    right: box.x + box.width,
    y: top + (index + 1 - DESCENT) * height,
    height,
  }));
}

const onOneLine = (a: Omit<Line, 'cells'>, b: Run) =>
  Math.abs(a.y - b.y) < SAME_LINE * Math.min(a.height, b.height);

/** Joins each run to the one before it, where no more than a space parts them. */
function joinNeighbours(runs: Run[]): Run[] {
  const joined: Run[] = [];
  for (const run of runs) {
    const last = joined.at(-1);
    const gap = last ? (run.left - last.right) / Math.min(last.height, run.height) : Infinity;
    if (last?.text.endsWith(WRAPPED_HYPHEN)) {
      last.text += run.text;
    } else if (last && onOneLine(last, run) && gap > -SAME_LINE && gap < WIDEST_SPACE) {
      last.text += (gap < TOUCHING ? '' : ' ') + run.text;
      last.right = run.right;
    } else {
      joined.push({ ...run });
    }
  }
  return joined.map(run => ({ ...run, text: run.text.replace(HYPHENS, '-') }));
}

/** A page's text by where it stands. A template often draws all its labels before any value. */
export function linesOf(words: Word[], notes: SeenAnnotation[]): Line[] {
  // Joining in drawing order first keeps a long name whole where it runs into the next column.
  const runs = [...joinNeighbours(words.map(placeWord)), ...notes.flatMap(placeNote)];
  const lines: (Line & { cells: Run[] })[] = [];
  for (const run of runs.sort((a, b) => a.y - b.y)) {
    const line = lines.at(-1);
    if (line && onOneLine(line, run)) line.cells.push(run);
    else lines.push({ y: run.y, height: run.height, cells: [run] });
  }
  return lines.map(line => ({
    ...line,
    cells: joinNeighbours(line.cells.sort((a, b) => a.left - b.left)),
  }));
}
