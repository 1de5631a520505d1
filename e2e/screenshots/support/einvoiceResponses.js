import { API_URL } from '../../support/environment';

/** Answers `GET path` with `getBody(searchParams)`, for states that take the server days to reach. */
export function stubResponse(page, path, getBody) {
  return page.route(
    (url) => url.origin === API_URL && url.pathname === path,
    (route) =>
      route.fulfill({
        headers: { 'Access-Control-Allow-Origin': '*' },
        json: getBody(new URL(route.request().url()).searchParams),
      }),
  );
}

export function buildSummary(overrides) {
  const counts = { pendingCount: 0, failedCount: 0, settledCount: 0, uploadedCount: 0 };
  return { ...counts, oldestUnsentAt: null, sellerApproved: true, ...overrides };
}

/** Builds a correctable failure, two expired ones and a settled one, all of `invoice`. */
export function buildFailedUploads({ id: invoiceId, number, issuedAt, total }) {
  return [
    {
      cause: 'donationCodeInvalid',
      errorMessage: '[E1001] 捐贈碼不存在',
      donationCode: '000',
      isCorrectable: true,
    },
    { cause: 'expired', messageType: 'G0401', isSettleable: true },
    { cause: 'expired', messageType: 'G0501', isSettleable: true },
    { cause: 'duplicate', isSettleable: true, settledAt: issuedAt },
  ].map((fields, index) => ({
    id: index + 1,
    messageType: 'F0401',
    invoiceId,
    number,
    documentAt: issuedAt,
    amount: total,
    settledAt: null,
    ...fields,
  }));
}
