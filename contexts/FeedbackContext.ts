import createContextHook from '@nkzw/create-context-hook';
import { useState } from 'react';

import { createSignal } from '@/lib/signal';
import type { Tone } from '@/lib/tone';

export interface Toast {
  /** A toast replaces the one with its id; by default, the one with its title. */
  id?: string;
  title: string;
  body?: string;
  tone?: Tone;
  /** It takes a strip of its own and covers nothing, as whatever comes unasked must. */
  news?: boolean;
  onPress?(): void;
}

export type ShownToast = Toast & { id: string };

export interface Question {
  title: string;
  message: string;
  /** The words on the confirming button. */
  verb: string;
  cancel?: string;
  danger?: boolean;
}

function createFeedback() {
  const toasts = createSignal<ShownToast[]>([]);
  const question = createSignal<(Question & { answer(yes: boolean): void }) | null>(null);
  return {
    toasts,
    question,
    /** The layers that can show feedback, topmost last. A phone's modal hides what is under it. */
    layers: createSignal<string[]>([]),

    toast(toast: Toast) {
      const shown = { id: toast.title, ...toast };
      const known = toasts.get();
      toasts.set(
        known.some(it => it.id === shown.id)
          ? known.map(it => (it.id === shown.id ? shown : it))
          : [...known, shown]
      );
    },

    dismiss: (id: string) => toasts.set(toasts.get().filter(it => it.id !== id)),

    confirm: (asked: Question) =>
      new Promise<boolean>(resolve => {
        question.get()?.answer(false);
        question.set({
          ...asked,
          answer(yes) {
            question.set(null);
            resolve(yes);
          },
        });
      }),
  };
}

export const [FeedbackProvider, useFeedback] = createContextHook(function useFeedbackValue() {
  return useState(createFeedback)[0];
});
