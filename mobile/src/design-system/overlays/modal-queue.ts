import { createContext, use, useEffect, useId } from 'react';
import { createStore, useStore } from 'zustand';

/** Longer than the system's fade, during which iOS still refuses to present another modal. */
const DISMISSAL_MS = 350;

/** Resolves once a modal that has just closed can no longer block a system screen. */
export function waitForDismissal(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, DISMISSAL_MS));
}

export function createModalQueue() {
  return createStore<{ entries: { modalId: string }[] }>(() => ({ entries: [] }));
}

/** The modals that are open over the app, or over one modal. */
export const ModalQueueContext = createContext(createModalQueue());

/** iOS presents only one modal over a view, so a second waits until the first has closed. */
export function useIsFirstInModalQueue(isOpen: boolean): boolean {
  const queue = use(ModalQueueContext);
  const modalId = useId();

  useEffect(() => {
    if (!isOpen) return;
    const entry = { modalId };
    const removeEntry = () =>
      queue.setState(({ entries }) => ({ entries: entries.filter((other) => other !== entry) }));
    queue.setState(({ entries }) => ({ entries: [...entries, entry] }));
    return () => void setTimeout(removeEntry, DISMISSAL_MS);
  }, [queue, isOpen, modalId]);

  return useStore(queue, ({ entries }) => isOpen && entries[0]?.modalId === modalId);
}

export function useIsCoveredByModal(): boolean {
  return useStore(use(ModalQueueContext), ({ entries }) => entries.length > 0);
}
