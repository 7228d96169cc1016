/**
 * Resolves on Ctrl-C or SIGTERM. The listeners stay attached, because npm forwards the terminal's
 * signal a second time, which would otherwise kill the process in the middle of its shutdown.
 */
export function waitForShutdownSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve());
  });
}
