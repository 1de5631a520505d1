export default {
  NETWORK_UNAVAILABLE: '無法連上伺服器，請檢查網路後再試一次。',
  REQUEST_TIMEOUT: '伺服器回應逾時，請再試一次。',
  UNEXPECTED_RESPONSE: '無法連上伺服器。如果這個 Wi-Fi 需要登入，請先完成登入。',
  STORAGE_FULL: '手機儲存空間已滿，無法儲存。請清出空間後再試一次。',
};
