export default {
  NETWORK_UNAVAILABLE: "Can't reach the server. Check your connection and try again.",
  REQUEST_TIMEOUT: 'The server is taking too long. Try again.',
  UNEXPECTED_RESPONSE: "Can't reach the server. If this Wi-Fi has a login page, open that first.",
  STORAGE_FULL:
    "This phone's storage is full, so nothing was saved. Free some space and try again.",
};
