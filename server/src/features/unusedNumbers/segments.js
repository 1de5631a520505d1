import { NUMBER_BLOCK_SIZE, countNumbers, splitAtMultiples, sumBy } from '@palmtill/domain';

// An E0402 holds at most 10,000 items, which this many numbers reach if every other one is issued.
const SEGMENT_SIZE = 20_000;

function listUnusedIntervals(booklet, issuedNumbers) {
  const intervals = [];
  for (let number = booklet.start; number <= booklet.end; number += 1) {
    if (issuedNumbers.has(number)) continue;
    const lastInterval = intervals.at(-1);
    if (lastInterval?.end === number - 1) lastInterval.end = number;
    else intervals.push({ start: number, end: number });
  }
  return intervals;
}

/**
 * Divides `range` into the segments that each make one E0402, with their unused `intervals`. No
 * interval crosses a booklet.
 */
export function listUnusedSegments(range, issuedNumbers) {
  const issuedNumberSet = new Set(issuedNumbers);
  return splitAtMultiples(range, SEGMENT_SIZE).map((segment) => {
    const intervals = splitAtMultiples(segment, NUMBER_BLOCK_SIZE).flatMap((booklet) =>
      listUnusedIntervals(booklet, issuedNumberSet),
    );
    return { segmentStart: segment.start, intervals, unusedCount: sumBy(intervals, countNumbers) };
  });
}
