export default {
  productHint: 'Point the camera at a barcode',
  torchOn: 'Light on',
  torchOff: 'Light off',
  typeCode: 'Type the code',
  useCamera: 'Use the camera',
  codeLabel: 'Enter the code',
  codePlaceholder: 'As printed under the barcode',
  submitCode: 'Use this code',
  denied: {
    title: 'Camera access is off',
    message: 'Palmtill needs the camera to read barcodes. Allow it, or type the code below.',
    action: 'Allow camera',
  },
  blocked: {
    title: 'Camera access is off',
    message:
      'Palmtill needs the camera to read barcodes. Allow it in your phone settings, or type the code below.',
    action: 'Open phone settings',
  },
  unavailable: {
    title: "The camera didn't start",
    message: 'Another app may be using it. Try again, or type the code below.',
    action: 'Try the camera again',
  },
  notProductCode: "That isn't a product barcode",
  unknownTitle: 'Unknown barcode',
  unknownMessage: 'No product has the barcode {{code}}.',
  unknownAskOwner:
    'No product has the barcode {{code}}. Ask the owner to add it, or ring it up as an unlisted sale.',
  createProduct: 'Create product',
};
