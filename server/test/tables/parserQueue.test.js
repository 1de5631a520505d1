import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createQueuedParser } from '../../src/tables/parserQueue.js';

function parseFiles(parseFile, fileCount) {
  const parseQueuedFile = createQueuedParser(parseFile);
  return Array.from({ length: fileCount }, (_, index) => parseQueuedFile(index));
}

function createStalledParser() {
  return vi.fn(() => new Promise(() => {}));
}

test('of ten simultaneous files, two are parsed at once', async () => {
  const parseFile = createStalledParser();

  parseFiles(parseFile, 10);
  await setImmediate();

  expect(parseFile).toHaveBeenCalledTimes(2);
});

test('each waiting file gets its own result', async () => {
  const results = parseFiles(async (index) => `sheet ${index}`, 3);

  expect(await Promise.all(results)).toEqual(['sheet 0', 'sheet 1', 'sheet 2']);
});

test('a file is refused while 16 others wait', async () => {
  const results = parseFiles(createStalledParser(), 19);

  await expect(results[18]).rejects.toMatchObject({ code: 'SERVICE_UNAVAILABLE' });
});
