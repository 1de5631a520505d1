export default {
  CATEGORY_NAME_REQUIRED: 'Enter a category name',
  CATEGORY_NAME_TOO_LONG: 'Use at most 30 characters',
  CATEGORY_NAME_IN_USE: 'A category with this name already exists',
  CATEGORY_NOT_FOUND: 'This category has been deleted. Choose another.',
  CATEGORY_NOT_EMPTY: 'This category still has products. Move or delete them first.',
  CATEGORY_LIMIT_REACHED: 'A store can have at most 500 categories.',
  PRODUCT_NAME_REQUIRED: 'Enter a product name',
  PRODUCT_NAME_TOO_LONG: 'Use at most 60 characters',
  PRODUCT_CATEGORY_REQUIRED: 'Choose a category',
  PRODUCT_CODE_TOO_LONG: 'Use at most 64 characters',
  BARCODE_IN_USE: '{{name}} already has this barcode',
  SKU_IN_USE: '{{name}} already has this SKU',
  CHAIN_CODE_IN_USE:
    'Nothing was saved: {{name}} in {{storeName}} already has this barcode or SKU.',
  PRODUCT_NOT_FOUND: 'This product has been deleted.',
  PRODUCT_LIMIT_REACHED:
    'A store can have at most 30,000 products. Delete some that you no longer sell.',
  COPY_TARGET_INVALID: 'Choose another store that you own.',
  PHOTO_INVALID: "This photo can't be used. Choose another.",
  PHOTO_NOT_FOUND: 'This photo is no longer available. Choose it again.',
  IMPORT_ROW_REPEATED: 'Row {{rowNumber}} has the same value. Each product needs its own.',
  IMPORT_ROW_AMBIGUOUS:
    'Several products have this name. Start from an export, so that each row has its Palmtill ID.',
  IMPORT_ROW_IS_TOTAL: 'This is a total, not a product.',
  IMPORT_ID_INVALID: 'This ID was changed. Restore it, or leave it blank for a new product.',
  PHOTO_PERMISSION_DENIED:
    "Palmtill needs camera access to take a photo. Allow it in your phone's settings.",
};
