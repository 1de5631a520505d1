export default {
  title: 'Printer',
  subtitle: 'For this phone',
  skip: 'Not now',
  reconnect: 'Reconnect',
  sent: 'Sent to the printer',
  printLater: 'Print later · {{cause}}',
  connectionStates: {
    connected: 'Connected',
    connecting: 'Connecting...',
    disconnected: 'Not connected',
  },
  scan: {
    title: 'Choose your printer',
    instructions: 'Turn on your 58 mm Bluetooth receipt printer and keep it near this phone.',
    searching: 'Searching...',
    again: 'Search again',
    receiptPrinter: 'Receipt printer',
    otherDevice: 'Bluetooth device',
    emptyTitle: 'No printer found',
    emptyMessage: "Check that the printer is on and nearby, and isn't connected to another phone.",
    offTitle: 'Bluetooth is off',
    offMessage: "Turn it on in your phone's settings, and the search starts by itself.",
    deniedTitle: 'Allow Bluetooth',
    deniedMessage:
      'Palmtill uses it only to reach your printer. Android lists this permission as Nearby devices or Location.',
    openSettings: 'Open phone settings',
    failedTitle: "Couldn't search for printers",
  },
  testPage: {
    title: 'Test page',
    question: 'Which line of the test page reads 掌中櫃 電子發票?',
    line: 'Line {{lineNumber}}',
    charsets: {
      big5: 'Big5, usual in Taiwan',
      gb18030: 'GB18030, usual in imported printers',
    },
    print: 'Print test page',
  },
  forget: {
    action: 'Forget',
    title: 'Forget {{name}}?',
    message: 'This phone keeps issuing invoices, but prints none until you pair a printer again.',
  },
  failure: {
    title: "Couldn't print",
    unpairedTitle: 'No printer on this phone yet',
    pair: 'Pair a printer',
    check: 'Check the printer',
    pairHint: '58 mm Bluetooth receipt printer',
    useSystem: 'Use another printer',
    useSystemHint: "Through your phone's print dialog",
  },
  qrKey: {
    title: 'QR code key needed',
    ownerMessage:
      "A paper invoice's QR codes are made with your store's key. Enter it once, and every phone can print.",
    ownerReminder: 'Paper invoices also need your QR code key.',
    cashierMessage: 'Ask the owner to enter the QR code key in E-invoice Management.',
    enter: 'Enter key',
  },
  shareOriginal: {
    title: 'Share the original?',
    message:
      'An invoice has one original, on paper or as a PDF. After this, every copy is marked as a reprint.',
    confirm: 'Share original',
  },
  progress: {
    printing: 'Printing invoices',
    rendering: 'Preparing the PDF',
    count: '{{doneCount}} of {{totalCount}}',
    stop: 'Stop',
  },
};
