/**
 * Returns the results of `operations` that were started together on one transaction. PostgreSQL
 * runs their statements in the order sent, without a round trip between them.
 *
 * Unlike `Promise.all`, it throws only after every operation has ended, so that none can send a
 * statement after the rollback.
 */
export async function waitForPipeline(operations) {
  const results = await Promise.allSettled(operations);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
  return results.map((result) => result.value);
}
