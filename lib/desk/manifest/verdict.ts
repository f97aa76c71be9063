import { countOf, dotted } from '@/lib/text';

interface Counts {
  fresh: number;
  updates: number;
  /** Registered samples that will still differ from the file. */
  differing: number;
  unanswered: number;
  problems: number;
  rowsLeftOut: number;
}

function buttonLabel({ fresh, updates, unanswered }: Counts): string {
  if (unanswered > 0) return `${countOf(unanswered, 'question')} to answer`;
  if (fresh > 0 && updates > 0) return `Register ${fresh}, update ${updates}`;
  if (updates > 0) return `Update ${countOf(updates, 'sample')}`;
  return fresh > 0 ? `Register ${countOf(fresh, 'sample')}` : 'Nothing to register';
}

function title({ fresh, updates, unanswered }: Counts): string {
  if (unanswered > 0) return `${countOf(unanswered, 'question')} first`;
  if (fresh > 0) return countOf(fresh, 'new sample');
  return updates > 0 ? `${countOf(updates, 'sample')} to update` : 'Nothing new';
}

/** What a preview says first, and what its button promises. */
export function verdictOn(counts: Counts, { thorough = true } = {}) {
  const { fresh, updates, differing, unanswered, problems, rowsLeftOut } = counts;
  const concerns = dotted(
    problems > 0 && countOf(problems, 'problem'),
    rowsLeftOut > 0 && `${countOf(rowsLeftOut, 'row')} left out`,
    differing > 0 && `${countOf(differing, 'differs', 'differ')} from the file`
  );
  return {
    title: title(counts),
    summary:
      unanswered > 0
        ? 'Nothing is saved until you have answered.'
        : concerns || (thorough ? 'No problems found' : 'Not fully checked yet'),
    button: buttonLabel(counts),
    canApply: unanswered === 0 && fresh + updates > 0,
  };
}
