/** One detail as it is registered, beside what a page prints for it. */
export interface Compared {
  label: 'Name' | 'Age' | 'Sex' | 'Code';
  registered: string | null;
  printed: string | null;
  differs: boolean;
}

/** What one page says, or several that say the same. Pages count from 1. */
export interface Comparison {
  pages: number[];
  details: Compared[];
}

/** Why a person must look at a report before it counts as a sample's. */
export interface Doubt {
  message: string;
  comparisons: Comparison[];
}

/** A doubt that was put to an agent. Its key stands for this file, these details and this doubt. */
export interface Question extends Doubt {
  key: string;
}

/** "page 2", "pages 1–3, 7" */
export function pagesInWords(pages: number[]): string {
  const runs = pages
    .filter(page => !pages.includes(page - 1))
    .map(first => {
      const last = pages.find(page => page >= first && !pages.includes(page + 1));
      return last === first ? first : `${first}–${last}`;
    });
  return `${pages.length === 1 ? 'page' : 'pages'} ${runs.join(', ')}`;
}
