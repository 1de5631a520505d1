const ENTRY_PATTERN = /^[^\s:@]+@[^\s:@]+:\d{8}$/;

/**
 * Parses the operator's `email:taxId` entries, separated by commas or white space. Each permits the
 * owner with that Google address to upload for that tax ID.
 */
export function parseSellerAllowlist(text) {
  const entries = text
    .toLowerCase()
    .split(/[\s,]+/)
    .filter(Boolean);
  const invalidEntry = entries.find((entry) => !ENTRY_PATTERN.test(entry));
  if (invalidEntry) {
    throw new Error(`entry "${invalidEntry}" must have the form owner@example.com:12345675`);
  }
  const approvedSellers = new Set(entries);
  return {
    isApproved: ({ ownerEmail, taxId }) =>
      approvedSellers.has(`${ownerEmail.toLowerCase()}:${taxId}`),
  };
}
