const RANGE_FILE = Buffer.from(
  '營業人統編,發票類別代號,發票類別,發票期別,發票字軌名稱,發票起號,發票迄號\n' +
    '12345675,07,一般稅額計算,116/03 ~ 116/04,CD,00000000,00000049\n',
);

export function buildEInvoiceRequests({ ids, newIds }) {
  const rangeFields = { period: '202703', prefix: 'CD', start: 0, end: 49 };
  const newRange = { id: newIds.unusedRange, ...rangeFields };
  const seller = { address: '臺北市中正區忠孝東路一段1號' };
  return {
    member: {
      listNumberRanges: {},
      getNumberAvailability: {},
      reserveNumberBlock: { body: { id: newIds.block, period: '202701' } },
      returnNumberBlock: { id: ids.block, body: { next: 10 } },
      getUploadSummary: {},
    },
    owner: {
      createNumberRange: { body: { ...newRange, seller } },
      updateNumberRange: { id: ids.unusedRange, body: rangeFields },
      deleteNumberRange: { id: ids.unusedRange },
      previewRangeImport: { file: RANGE_FILE },
      importRanges: { body: { ranges: [{ ...newRange, storeId: ids.branch }], seller } },
      listFailedUploads: {},
      retryUploads: {},
      correctRejectedInvoice: {
        body: { invoiceId: ids.rejectedInvoice, carrier: null, donationCode: '25885' },
      },
      updateUploadSettlement: { body: { uploadIds: [ids.failedUpload], isSettled: true } },
      listUnusedNumberReports: {},
    },
  };
}
