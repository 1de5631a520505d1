import {
  NUMBER_BLOCK_SIZE,
  addPeriods,
  countNumbers,
  formatInvoiceNumber,
  getPeriod,
  getPeriodDayRange,
  splitAtMultiples,
  sumBy,
} from '@palmtill/domain';
import { buildMessage } from '../messages/buildMessage.js';
import { buildScenarioMessages } from './scenarioMessages.js';
import { listScenarios } from './scenarios.js';

function buildInvoiceMessages(scenarios, { seller, range }, now) {
  return scenarios
    .flatMap((scenario) => new Array(scenario.invoiceCount).fill(scenario))
    .flatMap((scenario, index) => {
      const number = formatInvoiceNumber(range.prefix, range.start + index);
      return buildScenarioMessages(scenario, { seller, number, now });
    });
}

function buildUnusedRangeMessage(seller, { period, prefix, start, end }) {
  const intervals = splitAtMultiples({ start, end }, NUMBER_BLOCK_SIZE);
  return {
    scenarioName: `Unused numbers (accepted only after ${getPeriodDayRange(period).to})`,
    messageType: 'E0402',
    number: `${formatInvoiceNumber(prefix, start)}-${formatInvoiceNumber(prefix, end)}`,
    xml: buildMessage('E0402', { store: seller, report: { period, prefix, intervals } }),
  };
}

/**
 * Builds every message of the pre-launch self-test, in sending order. E0402 reports
 * `options.previousRange` or, without one, the rest of `options.range`.
 */
export function buildSelfTestMessages(options, now) {
  const { seller, range, previousRange } = options;
  const scenarios = listScenarios(options);
  const invoiceCount = sumBy(scenarios, (scenario) => scenario.invoiceCount);
  const requiredCount = previousRange ? invoiceCount : invoiceCount + 1;
  if (countNumbers(range) < requiredCount) {
    throw new Error(`--range has ${countNumbers(range)} numbers, but needs ${requiredCount}`);
  }

  const period = getPeriod(now);
  const unusedRange = previousRange
    ? { ...previousRange, period: addPeriods(period, -1) }
    : { ...range, period, start: range.start + invoiceCount };
  const messages = buildInvoiceMessages(scenarios, options, now).sort((a, b) => a.step - b.step);
  const step = messages.at(-1).step + 1;
  return [...messages, { step, ...buildUnusedRangeMessage(seller, unusedRange) }];
}
