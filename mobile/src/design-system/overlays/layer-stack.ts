import { useEffect, useId } from 'react';
import { createStore, useStore } from 'zustand';

export function createLayerStack() {
  return createStore<{ layerIds: string[] }>(() => ({ layerIds: [] }));
}

/** Keeps the component on `stack` while `isActive`, and returns whether it is the newest there. */
export function useIsTopLayer(
  stack: ReturnType<typeof createLayerStack>,
  isActive = true,
): boolean {
  const layerId = useId();

  useEffect(() => {
    if (!isActive) return;
    stack.setState(({ layerIds }) => ({ layerIds: [...layerIds, layerId] }));
    return () =>
      stack.setState(({ layerIds }) => ({ layerIds: layerIds.filter((id) => id !== layerId) }));
  }, [stack, isActive, layerId]);

  return useStore(stack, ({ layerIds }) => layerIds.at(-1) === layerId);
}
