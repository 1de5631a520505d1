import { hasProof } from '@palmtill/domain';
import { buildAttachedDetailsLayout, buildDetailSlipLayout } from './detailSlipLayout';
import { CUT } from './layout';
import { buildProofLayout } from './proofLayout';

/** Builds all the paper of an invoice: its proof, if it has one, and its sale details. */
export function buildInvoiceLayout(invoice, { store, qrKey, isReprint }) {
  if (!hasProof(invoice)) {
    return buildDetailSlipLayout(invoice, store);
  }
  const proof = buildProofLayout(invoice, { store, qrKey, isReprint });
  return invoice.buyerTaxId
    ? [...proof, ...buildAttachedDetailsLayout(invoice)]
    : [...proof, CUT, ...buildDetailSlipLayout(invoice, store)];
}
