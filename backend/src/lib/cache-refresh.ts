import { defineServerState, type Context } from './context';
import type { Feature } from './feature';

const REFRESH_INTERVAL_MS = 5000;

interface RefreshState {
  timer?: NodeJS.Timeout;
  activeRefresh?: Promise<unknown>;
}

/** Hooks that run `refreshCache` at start and then at intervals, on every process. */
export function defineCacheRefresh(
  refreshCache: (context: Context) => Promise<unknown>,
): Required<Pick<Feature, 'onStart' | 'onStop'>> {
  const getState = defineServerState((): RefreshState => ({}));
  return {
    async onStart(context) {
      const state = getState(context);
      await refreshCache(context);
      state.timer = setInterval(() => {
        state.activeRefresh ??= refreshCache(context)
          .catch((error: unknown) => {
            context.logger.error({ err: error, task: refreshCache.name }, 'Cache refresh failed');
          })
          .finally(() => (state.activeRefresh = undefined));
      }, REFRESH_INTERVAL_MS);
    },
    async onStop(context) {
      const { timer, activeRefresh } = getState(context);
      clearInterval(timer);
      await activeRefresh;
    },
  };
}
