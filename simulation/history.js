/** Creates the record of what the cashiers saw, against which the final state is checked. */
export function createHistory() {
  const eventCounts = new Map();
  return {
    /** By invoice id: the invoice that the phone showed, or null if the app crashed before that. */
    confirmedSales: new Map(),
    recentInvoices: [],
    /** The ids of the voids and allowances that the server acknowledged. */
    correctionIds: new Set(),
    violations: [],
    eventCounts,
    countEvent: (name) => eventCounts.set(name, (eventCounts.get(name) ?? 0) + 1),
  };
}
