import { DocumentSheet } from '../printer/DocumentSheet';

/** Shows the document in a sheet, in place of the system's print dialog and share sheet. */
export function createFakeSystemPrint(devContext) {
  async function showDocument({ html }, title) {
    await devContext.showOverlay((close) => (
      <DocumentSheet title={title} html={html} onClose={close} />
    ));
    return true;
  }

  return {
    printDocument: (document) => showDocument(document, 'System print dialog'),
    shareDocument: showDocument,
  };
}
