import { waitForTimer } from './waitForTimer';

const ATT_HEADER_BYTES = 3;
// Android 14 negotiates an MTU of 517 whatever is requested, which exceeds small receive buffers.
const MAX_CHUNK_BYTES = 180;
// Without acknowledgements nothing reports a full buffer, so the rate stays below the print speed.
const UNACKNOWLEDGED_BYTES_PER_MS = 4;

/** Writes `bytes` to a Bluetooth `connection` in order, one chunk at a time. */
export async function sendBytes(connection, bytes) {
  const chunkSize = Math.min(connection.mtu - ATT_HEADER_BYTES, MAX_CHUNK_BYTES);
  for (let offset = 0; offset < bytes.length; offset += chunkSize) {
    await connection.write(bytes.subarray(offset, offset + chunkSize));
    if (!connection.acknowledgesWrites) {
      await waitForTimer(chunkSize / UNACKNOWLEDGED_BYTES_PER_MS);
    }
  }
}
