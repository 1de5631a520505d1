import { buildHtmlDocument, getPageHeightMm } from './htmlDocument';
import { renderHtml } from './renderHtml';
import { waitForTimer } from './waitForTimer';

/**
 * Prints `jobs` on the Bluetooth `printer` in order, until one fails or `signal` aborts.
 * `onProgress` receives the count of printed jobs.
 */
export async function runJobsOnPrinter(jobs, printer, { signal, onProgress }) {
  for (const [index, job] of jobs.entries()) {
    if (signal.aborted) return;
    await printer.printJob(job);
    onProgress(index + 1);
  }
}

/**
 * Renders `jobs` as one HTML document for `deliverDocument`, which resolves to false if the user
 * cancels. `onProgress` receives the count of rendered jobs.
 */
export async function runJobsAsDocument(jobs, deliverDocument, { signal, onProgress }) {
  const fragments = [];
  let pageHeightMm = 0;
  for (const job of jobs) {
    const layout = await job.buildLayout();
    fragments.push(renderHtml(layout));
    pageHeightMm = Math.max(pageHeightMm, getPageHeightMm(layout));
    onProgress(fragments.length);
    // QR encoding is synchronous, so a long run yields to let the screen update.
    await waitForTimer(0);
    if (signal.aborted) return;
  }
  if (await deliverDocument(buildHtmlDocument(fragments, pageHeightMm))) {
    await Promise.all(jobs.map((job) => job.onPrinted?.()));
  }
}
