import { getPeriod, parseRocYearMonth } from '@palmtill/domain';
import { convert } from 'xmlbuilder2';

/** Identifies a document on the platform, where a number is unique per seller and period. */
function buildDocumentKey(messageType, sellerTaxId, { number, period }) {
  return [messageType, sellerTaxId, period, number].join('/');
}

function createReference(number, migDate) {
  const day = `${migDate.slice(0, 4)}-${migDate.slice(4, 6)}-${migDate.slice(6)}`;
  return { number, period: getPeriod(day) };
}

// Each returns the seller, the document's reference and the document that must precede it.
const DOCUMENT_READERS = {
  F0401: ({ Invoice: { Main } }) => ({
    sellerTaxId: Main.Seller.Identifier,
    reference: createReference(Main.InvoiceNumber, Main.InvoiceDate),
  }),
  F0501: ({ CancelInvoice: { SellerId, CancelInvoiceNumber, InvoiceDate } }) => {
    const reference = createReference(CancelInvoiceNumber, InvoiceDate);
    return { sellerTaxId: SellerId, reference, prerequisite: { messageType: 'F0401', reference } };
  },
  G0401: ({ Allowance: { Main, Details } }) => {
    const [item] = [Details.ProductItem].flat();
    return {
      sellerTaxId: Main.Seller.Identifier,
      reference: createReference(Main.AllowanceNumber, Main.AllowanceDate),
      prerequisite: {
        messageType: 'F0401',
        reference: createReference(item.OriginalInvoiceNumber, item.OriginalInvoiceDate),
      },
    };
  },
  G0501: ({ CancelAllowance: { SellerId, CancelAllowanceNumber, AllowanceDate } }) => {
    const reference = createReference(CancelAllowanceNumber, AllowanceDate);
    return { sellerTaxId: SellerId, reference, prerequisite: { messageType: 'G0401', reference } };
  },
  E0402: ({ BranchTrackBlank: { Main } }) => ({
    sellerTaxId: Main.BranchBan,
    reference: { number: Main.InvoiceTrack, period: parseRocYearMonth(Main.YearMonth) },
  }),
};

export const SIMULATED_MESSAGE_TYPES = Object.keys(DOCUMENT_READERS);

/** Returns what identifies the document in `xml`, or null if it is not a `messageType` message. */
export function readDocument(messageType, xml) {
  try {
    const root = convert(xml, { format: 'object' });
    const { sellerTaxId, reference, prerequisite } = DOCUMENT_READERS[messageType](root);
    return {
      sellerTaxId,
      documentNumber: reference.number,
      documentKey: buildDocumentKey(messageType, sellerTaxId, reference),
      prerequisiteKey:
        prerequisite &&
        buildDocumentKey(prerequisite.messageType, sellerTaxId, prerequisite.reference),
    };
  } catch {
    return null;
  }
}
