import { clamp } from 'es-toolkit/math/clamp';
import { sumBy } from 'es-toolkit/math/sumBy';

import { type Box, boxBetween, type Size } from './geometry';
import type { Letterhead } from './letterhead-image';

/** The most of a page's height that a banner, or a header and footer, may grow to take. */
const MAX_SHARE = { banner: 0.25, page: 0.4 };
/** Kept clear around the report, as a share of the page's shorter side: 4 mm on A4. */
const GAP = 0.02;

/** A strip of the letterhead: the whole picture is drawn in `picture`, and seen through `window`. */
export interface Strip {
  window: Box;
  picture: Box;
}

export interface Placement {
  strips: Strip[];
  /** Where the report may go. */
  room: Box;
}

/**
 * Lays a letterhead on a page of any shape, measured from the top left. The artwork keeps its
 * proportions, and the plain rows between header and footer take up the difference in height.
 */
export function placeLetterhead(
  { layout, width, height, free, plain }: Omit<Letterhead, 'picture'>,
  page: Size
): Placement {
  const plainAbove = (y: number) => sumBy(plain, rows => clamp(y - rows.y, 0, rows.height));
  const give = plainAbove(height);
  const withinShare = (MAX_SHARE[layout] * page.height) / (height - free.height);
  const scale = Math.min(
    page.width / width,
    // Plain rows give up most of their height, but a watermark never touches the header.
    page.height / (height - 0.98 * give),
    layout === 'page' ? Math.max(withinShare, page.height / height) : withinShare
  );
  const slack = page.height - height * scale;
  const stretches = give > 0 && Math.abs(slack) > scale;
  const across = (x: number) => (page.width - width * scale) / 2 + x * scale;
  const down = (y: number) => y * scale + (stretches ? (slack * plainAbove(y)) / give : 0);

  const cuts = stretches ? plain.flatMap(rows => [rows.y, rows.y + rows.height]) : [];
  const strips = [0, ...cuts].map((top, index) => {
    const bottom = cuts[index] ?? height;
    const window = boxBetween(across(0), down(top), across(width), down(bottom));
    const zoom = window.height / (bottom - top);
    return { window, picture: { ...window, y: window.y - top * zoom, height: height * zoom } };
  });

  // On a side with no artwork, the room runs on to the edge of the page.
  const gap = GAP * Math.min(page.width, page.height);
  const [right, bottom] = [free.x + free.width, free.y + free.height];
  const room = boxBetween(
    (free.x > 0 ? across(free.x) : 0) + gap,
    down(free.y) + gap,
    (right < width ? across(right) : page.width) - gap,
    (bottom < height ? down(bottom) : page.height) - gap
  );
  return { strips, room };
}
