export const uploadErrors = {
  SELLER_NOT_APPROVED: {
    status: 403,
    message: 'This account is not approved for this tax ID. Ask the operator to approve it.',
  },
  UPLOAD_NOT_CORRECTABLE: {
    status: 409,
    message: 'Only a rejected invoice with a carrier or donation code can be corrected.',
  },
  UPLOAD_NOT_SETTLEABLE: {
    status: 409,
    message: 'Only a failed upload whose cause can be permanent can be settled or reopened.',
  },
};
