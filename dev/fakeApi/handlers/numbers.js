import {
  NUMBER_BLOCK_SIZE,
  addPeriods,
  formatInvoiceNumber,
  getNumberShortageCode,
  getPeriod,
  splitInvoiceNumber,
} from '@palmtill/domain';
import { ApiError } from '../../../server/src/errors/ApiError';
import { getStoreRow, insertRow, listStoreRows, removeRow } from '../rows';
import { updateStore } from './accounts';

function findBlock(data, { storeId, period, prefix }, serial) {
  return listStoreRows(data.numberBlocks, { storeId })
    .filter((block) => block.period === period && block.prefix === prefix)
    .find((block) => block.start <= serial && serial <= block.end);
}

/** Lists the range's unissued numbers, each with the `deviceId` of the phone that holds it. */
function listUnissuedNumbers(data, range) {
  const issuedNumbers = listStoreRows(data.invoices, range)
    .filter((invoice) => getPeriod(invoice.issuedAt) === range.period)
    .map((invoice) => invoice.number);
  return Array.from({ length: range.end - range.start + 1 }, (_, index) => range.start + index)
    .filter((serial) => !issuedNumbers.includes(formatInvoiceNumber(range.prefix, serial)))
    .map((serial) => ({ range, serial, deviceId: findBlock(data, range, serial)?.deviceId }));
}

function listPeriodNumbers({ data, actor }, period) {
  return listStoreRows(data.numberRanges, actor)
    .filter((range) => range.period === period)
    .flatMap((range) => listUnissuedNumbers(data, range));
}

function getPeriodCounts(request, period) {
  const holders = listPeriodNumbers(request, period).map(({ deviceId }) => deviceId);
  const unreservedCount = holders.filter((deviceId) => !deviceId).length;
  const deviceCount = holders.filter((deviceId) => deviceId === request.actor.deviceId).length;
  const otherDeviceCount = holders.length - unreservedCount - deviceCount;
  return { period, unreservedCount, deviceCount, otherDeviceCount };
}

function toRangeBody(data, range) {
  const numbers = listUnissuedNumbers(data, range);
  return {
    ...range,
    next: numbers[0]?.serial ?? range.end + 1,
    remaining: numbers.length,
    unreservedCount: numbers.filter(({ deviceId }) => !deviceId).length,
  };
}

function getChangeableRange({ data, actor, params }) {
  const range = getStoreRow(data.numberRanges, actor, params.id);
  const { remaining, unreservedCount } = toRangeBody(data, range);
  if (remaining <= range.end - range.start) throw new ApiError('RANGE_IN_USE');
  if (unreservedCount < remaining) throw new ApiError('RANGE_RESERVED');
  return range;
}

function reserveBlock(request) {
  const { id, period, canTakeLastBlock = true } = request.body;
  const storedBlock = request.data.numberBlocks.find((block) => block.id === id);
  if (storedBlock) return storedBlock;

  const unreserved = listPeriodNumbers(request, period).filter(({ deviceId }) => !deviceId);
  if (unreserved.length === 0) {
    throw new ApiError(getNumberShortageCode(getPeriodCounts(request, period)));
  }
  if (!canTakeLastBlock && unreserved.length <= NUMBER_BLOCK_SIZE) {
    throw new ApiError('LAST_BLOCK_WITHHELD');
  }
  const [{ range, serial: start }] = unreserved;
  const { serial: end } = unreserved
    .slice(0, NUMBER_BLOCK_SIZE)
    .findLast((number, index) => number.range === range && number.serial === start + index);
  const block = { ...range, id, rangeId: range.id, deviceId: request.actor.deviceId, start, end };
  return insertRow(request.data.numberBlocks, block);
}

/** Throws unless the invoice's number is an unused one of the acting phone. */
export function assertNumberReserved(request, { number, issuedAt }) {
  const { prefix, serial } = splitInvoiceNumber(number);
  const unissued = listPeriodNumbers(request, getPeriod(issuedAt)).find(
    (candidate) => candidate.range.prefix === prefix && candidate.serial === serial,
  );
  if (unissued?.deviceId !== request.actor.deviceId) throw new ApiError('NUMBER_NOT_RESERVED');
}

export const numberHandlers = {
  'GET /number-ranges': ({ data, actor }) =>
    listStoreRows(data.numberRanges, actor)
      .sort((left, right) => right.period.localeCompare(left.period))
      .map((range) => toRangeBody(data, range)),

  'POST /number-ranges': (request) => {
    const { data, actor, body } = request;
    const { seller, ...range } = body;
    updateStore(request, seller);
    return toRangeBody(data, insertRow(data.numberRanges, { ...range, storeId: actor.storeId }));
  },

  'PUT /number-ranges/{id}': (request) =>
    toRangeBody(request.data, Object.assign(getChangeableRange(request), request.body)),

  'DELETE /number-ranges/{id}': (request) =>
    removeRow(request.data.numberRanges, getChangeableRange(request)),

  'POST /number-ranges/reserve': reserveBlock,

  'POST /number-blocks/{id}/return': ({ data, actor, params, body }) => {
    const block = getStoreRow(data.numberBlocks, actor, params.id);
    block.end = Math.min(block.end, body.next - 1);
  },

  'GET /number-availability': (request) => {
    const period = getPeriod(request.clock.now());
    const periods = [period, addPeriods(period, 1)].map((item) => getPeriodCounts(request, item));
    return { serverTime: request.clock.now(), periods };
  },
};
