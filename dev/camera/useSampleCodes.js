import { buildInvoiceBarcode } from '@palmtill/domain';
import { useProducts } from '../../src/hooks/useCatalog';
import { useLocalInvoices } from '../../src/hooks/useQueue';
import { useStoreQuery } from '../../src/hooks/useStoreQuery';

const PRODUCT_COUNT = 8;
const INVOICE_COUNT = 3;

const FIXED_CODES = [
  { label: 'Carrier /AB12+34', text: '/AB12+34' },
  { label: 'New barcode', text: '4719999000016' },
];

function useRecentInvoices() {
  const query = useStoreQuery({
    queryKey: ['fakeCameraInvoices'],
    queryFn: (api) => api.invoices.listInvoices({ limit: INVOICE_COUNT }),
  });
  const invoices = [...useLocalInvoices(query.dataUpdatedAt), ...(query.data?.items ?? [])];
  return [...new Map(invoices.map((invoice) => [invoice.id, invoice])).values()];
}

/** Lists `{ label, text }` for the codes that the fake camera offers. */
export function useSampleCodes() {
  const productCodes = useProducts({})
    .slice(0, PRODUCT_COUNT)
    .filter((product) => product.barcode)
    .map((product) => ({ label: product.name, text: product.barcode }));
  const invoiceCodes = useRecentInvoices()
    .slice(0, INVOICE_COUNT)
    .map((invoice) => ({ label: invoice.number, text: buildInvoiceBarcode(invoice) }));

  return { productCodes, otherCodes: [...invoiceCodes, ...FIXED_CODES] };
}
