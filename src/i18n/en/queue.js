export default {
  damagedTitle_one: "An invoice on this phone can't be read",
  damagedTitle_other: "{{count}} invoices on this phone can't be read",
  damagedMessage:
    "The saved data is damaged and may not have been sent. Check the invoice list for missing numbers and tell the store's accountant.",
};
