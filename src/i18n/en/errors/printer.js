export default {
  BLUETOOTH_DENIED: "Allow Palmtill to use Bluetooth in your phone's settings.",
  BLUETOOTH_OFF: 'Turn on Bluetooth to reach the printer.',
  BLUETOOTH_UNSUPPORTED: "This phone doesn't have Bluetooth Low Energy.",
  LOCATION_OFF: 'Turn on Location. Android needs it to find Bluetooth devices.',
  PRINT_INTERRUPTED: 'The printer stopped partway. Check its paper and power.',
  PRINTER_NOT_PAIRED: 'No printer is paired.',
  PRINTER_SCAN_FAILED: 'Turn Bluetooth off and on, then search again.',
  PRINTER_UNREACHABLE: "The printer didn't answer. Check that it is on and nearby.",
  PRINTER_UNSUPPORTED: "That device isn't a receipt printer that Palmtill can use.",
  QR_KEY_MISSING: 'The store has no QR code key yet.',
};
