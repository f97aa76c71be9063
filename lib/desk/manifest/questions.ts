import { normalizeCode } from '@/lib/codes';
import type { LabTest } from '@/lib/menu/lab-test';

import { type DateOrder, type Readings, readsTwoWays } from './dates';
import type { ListedTest } from './test-list';

interface QuestionBase {
  /** As the first of its rows has it. */
  typed: string;
  rows: number[];
  /** An answered question stays in the list, so that the agent can change the answer. */
  answered: boolean;
}

export interface DateQuestion extends QuestionBase {
  kind: 'date';
  readings: Record<DateOrder, number>;
}

export interface TestQuestion extends QuestionBase {
  kind: 'test';
  /** Where its answer goes in `ManifestAnswers.tests`. */
  key: string;
  /** Best first; there may be none. */
  candidates: LabTest[];
}

export type ManifestQuestion = DateQuestion | TestQuestion;

export interface ManifestAnswers {
  dateOrder?: DateOrder;
  /** The tests that a wording means: usually one, or none to leave it out. */
  tests?: Record<string, LabTest[]>;
}

/** Applies the agent's answers, and asks about each doubt once however many rows share it. */
export class Questions {
  private date: DateQuestion | undefined;
  private readonly tests = new Map<string, TestQuestion>();

  constructor(
    private readonly answers: ManifestAnswers,
    private readonly provenOrder: DateOrder | undefined
  ) {}

  /** Undefined until the agent has answered; null if the text is no date. */
  settleDate(row: number, typed: string, readings: Readings): number | null | undefined {
    if (!readsTwoWays(readings)) return readings['day-first'] ?? readings['month-first'];
    if (this.provenOrder) return readings[this.provenOrder];
    const order = this.answers.dateOrder;
    this.date ??= { kind: 'date', typed, readings, rows: [], answered: order !== undefined };
    this.date.rows.push(row);
    return order && readings[order];
  }

  /** Undefined until the agent has answered. */
  settleTest(row: number, listed: ListedTest): LabTest[] | undefined {
    if (listed.sure) return [listed.test];
    const { typed, candidates } = listed;
    const key = normalizeCode(typed);
    const answer = this.answers.tests?.[key];
    const question = this.tests.get(key) ?? {
      kind: 'test',
      key,
      typed,
      candidates,
      rows: [],
      answered: answer !== undefined,
    };
    if (question.rows.at(-1) !== row) question.rows.push(row);
    this.tests.set(key, question);
    return answer;
  }

  list(): ManifestQuestion[] {
    return [...(this.date ? [this.date] : []), ...this.tests.values()];
  }
}
