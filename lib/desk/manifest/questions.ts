import { sortBy } from 'es-toolkit/array/sortBy';

import { normalizeCode } from '@/lib/codes';
import type { LabTest } from '@/lib/menu/lab-test';

import { type DateOrder, type Readings, readsTwoWays } from './dates';
import type { ListedTest } from './test-list';

interface Choice {
  value: string;
  label: string;
}

interface DateDoubt {
  kind: 'date';
  /** As the first of its rows has it. */
  typed: string;
  readings: Record<DateOrder, number>;
}

interface TestDoubt {
  kind: 'test';
  /** Where its answer goes in `ManifestAnswers.tests`. */
  key: string;
  typed: string;
  note?: string;
  /** Best first; there may be none. */
  candidates: LabTest[];
}

interface ChoiceDoubt {
  /** An account may also be answered with the id of one that is not among the options. */
  kind: 'column' | 'account' | 'detail';
  /** Where its answer goes in `ManifestAnswers.choices`. */
  key: string;
  title: string;
  note?: string;
  options: Choice[];
}

type Doubt = DateDoubt | TestDoubt | ChoiceDoubt;

interface Asked {
  rows: number[];
  /** An answered question stays in the list, so that the agent can change the answer. */
  answered: boolean;
}

export type DateQuestion = DateDoubt & Asked;
export type TestQuestion = TestDoubt & Asked;
export type ChoiceQuestion = ChoiceDoubt & Asked;
export type ManifestQuestion = Doubt & Asked;

export interface ManifestAnswers {
  dateOrder?: DateOrder;
  /** The tests that a wording means: usually one, or none to leave it out. */
  tests?: Record<string, LabTest[]>;
  choices?: Record<string, string>;
}

/** Applies the agent's answers, and asks about each doubt once however many rows share it. */
export class Questions {
  private readonly asked = new Map<string, ManifestQuestion>();

  constructor(private readonly answers: ManifestAnswers) {}

  private ask<Answer>(row: number, doubt: Doubt, answer: Answer) {
    const id = doubt.kind === 'date' ? 'date' : `${doubt.kind} ${doubt.key}`;
    const question = this.asked.get(id) ?? {
      ...doubt,
      rows: [row],
      answered: answer !== undefined,
    };
    if (question.rows.at(-1) !== row) question.rows.push(row);
    this.asked.set(id, question);
    return answer;
  }

  /** Undefined until the agent has answered; null if the text is no date. */
  settleDate(row: number, typed: string, readings: Readings, proven?: DateOrder) {
    if (!readsTwoWays(readings)) return readings['day-first'] ?? readings['month-first'];
    const order =
      proven ?? this.ask(row, { kind: 'date', typed, readings }, this.answers.dateOrder);
    return order && readings[order];
  }

  /** Undefined until the agent has answered. */
  settleTest(row: number, listed: ListedTest): LabTest[] | undefined {
    if (listed.sure) return [listed.test];
    const { typed, candidates, note } = listed;
    // A wording that is doubted for another reason is another question.
    const key = normalizeCode(`${typed} ${note ?? ''}`);
    return this.ask(row, { kind: 'test', key, typed, note, candidates }, this.answers.tests?.[key]);
  }

  /** The chosen value, or undefined until the agent has answered. */
  choose(row: number, doubt: ChoiceDoubt): string | undefined {
    return this.ask(row, doubt, this.answers.choices?.[doubt.key]);
  }

  /** An answer can bring more tests to ask about, so those come last and move no other. */
  list(): ManifestQuestion[] {
    return sortBy([...this.asked.values()], [({ kind }) => Number(kind === 'test')]);
  }
}
