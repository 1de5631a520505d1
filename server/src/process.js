/** Runs an entry point. A failure prints its message on one line and exits with status 1. */
export async function runEntryPoint(main) {
  try {
    await main();
  } catch (error) {
    // A refused connection to several addresses is an AggregateError, which has no message.
    process.stderr.write(`${error.message || error.code}\n`);
    process.exit(1);
  }
}

/** Resolves on the first SIGINT or SIGTERM. Later ones are ignored, because npm repeats them. */
export function waitForShutdownSignal() {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}
