import { useEffect, useId } from 'react';

import { useFeedback } from '@/contexts/FeedbackContext';
import { useSignal } from '@/hooks/useSignal';

import { ConfirmDialog } from './ConfirmDialog';
import { Toasts } from './Toasts';

/** Shows toasts and questions, unless a modal with a layer of its own lies on top. */
export function FeedbackLayer() {
  const id = useId();
  const { layers } = useFeedback();
  useEffect(() => {
    layers.set([...layers.get(), id]);
    return () => layers.set(layers.get().filter(layer => layer !== id));
  }, [layers, id]);

  if (useSignal(layers).at(-1) !== id) return null;
  return (
    <>
      <Toasts />
      <ConfirmDialog />
    </>
  );
}
