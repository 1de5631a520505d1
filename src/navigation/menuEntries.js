/** The side menu. An entry is shown when the user may open its route; its label is `menu.<routeName>`. */
export const MENU_GROUPS = [
  [
    { routeName: 'Home', icon: 'home' },
    { routeName: 'Checkout', icon: 'cart' },
    { routeName: 'InvoiceLookup', icon: 'receipt' },
    { routeName: 'OnlineOrders', icon: 'globe' },
    { routeName: 'Shift', icon: 'cash' },
  ],
  [
    { routeName: 'Products', icon: 'pricetags' },
    { routeName: 'Stock', icon: 'cube' },
    { routeName: 'EInvoice', icon: 'cloud-upload' },
    { routeName: 'Reports', icon: 'stats-chart' },
    { routeName: 'Settings', icon: 'settings' },
  ],
];
