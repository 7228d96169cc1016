import { createStore } from 'zustand';

/** Outlives the session, which the server ends as soon as it accepts the request. */
export const deletionReceiptStore = createStore<{ purgeAt: Date | null }>(() => ({
  purgeAt: null,
}));
