import { useServices } from '../context/ServicesContext';

/** Returns `issueInvoice(sale)`. It resolves once the invoice is saved on this phone. */
export function useIssueInvoice() {
  return useServices().issueInvoice;
}
