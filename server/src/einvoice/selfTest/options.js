import { parseArgs } from 'node:util';
import {
  donationCodeSchema,
  getCarrierType,
  storeFieldSchemas,
  taxIdSchema,
} from '@palmtill/domain';
import { z } from 'zod';

const RANGE_PATTERN = /^([A-Z]{2})(\d{8})-\1?(\d{8})$/;

// Keeps the E0402 within its 10,000 booklets.
const MAX_RANGE_SIZE = 100_000;

const rangeSchema = z
  .string()
  .toUpperCase()
  .regex(RANGE_PATTERN)
  .transform((text) => {
    const [, prefix, start, end] = RANGE_PATTERN.exec(text);
    return { prefix, start: Number(start), end: Number(end) };
  })
  .refine(({ start, end }) => start <= end && end - start < MAX_RANGE_SIZE);

function createCarrierSchema(carrierType) {
  return z.string().refine((carrier) => getCarrierType(carrier) === carrierType);
}

const OPTIONS = {
  'output-directory': { description: 'an empty or new directory', schema: z.string().min(1) },
  'seller-tax-id': { description: '8 digits', example: '12345675', schema: taxIdSchema },
  'seller-name': {
    description: 'the registered name, up to 60 characters',
    example: '測試商行',
    schema: storeFieldSchemas.name,
  },
  'seller-address': {
    description: 'the registered address, up to 100 characters',
    example: '臺北市中正區測試路1號',
    schema: storeFieldSchemas.address.refine(Boolean),
  },
  range: {
    description: "the first and last of this period's test numbers, up to 100,000",
    example: 'AB00000000-AB00001049',
    schema: rangeSchema,
  },
  'previous-range': {
    description: 'unused test numbers of the previous period for E0402, written like --range',
    schema: rangeSchema.optional(),
  },
  'buyer-tax-id': { description: '8 digits', example: '04595252', schema: taxIdSchema },
  'mobile-barcode': {
    description: '"/" and 7 characters',
    example: '/ABC1234',
    schema: createCarrierSchema('mobileBarcode'),
  },
  'citizen-certificate': {
    description: '2 letters and 14 digits',
    example: 'AB12345678901234',
    schema: createCarrierSchema('citizenCertificate'),
  },
  'donation-code': { description: '3 to 7 digits', example: '8999', schema: donationCodeSchema },
};

function describeOption(name) {
  const { description, example } = OPTIONS[name];
  return example ? `${description} (default: ${example})` : description;
}

export function getUsage() {
  const lines = Object.keys(OPTIONS).map((name) => `  --${name.padEnd(21)}${describeOption(name)}`);
  return ['Writes the messages of the pre-launch self-test. Options:', ...lines].join('\n');
}

/** Parses the command line `args`. Throws an Error that names the first invalid option. */
export function parseSelfTestOptions(args) {
  const { values } = parseArgs({
    args,
    options: Object.fromEntries(Object.keys(OPTIONS).map((name) => [name, { type: 'string' }])),
  });

  function parseOption(name) {
    const { schema, example } = OPTIONS[name];
    const result = schema.safeParse(values[name] ?? example);
    if (result.success) return result.data;
    const received = values[name] === undefined ? 'missing' : `"${values[name]}"`;
    throw new Error(`--${name} is ${received}, but must be ${describeOption(name)}`);
  }

  return {
    outputDirectory: parseOption('output-directory'),
    seller: {
      taxId: parseOption('seller-tax-id'),
      registeredName: parseOption('seller-name'),
      address: parseOption('seller-address'),
    },
    range: parseOption('range'),
    previousRange: parseOption('previous-range'),
    buyerTaxId: parseOption('buyer-tax-id'),
    mobileBarcode: parseOption('mobile-barcode'),
    citizenCertificate: parseOption('citizen-certificate'),
    donationCode: parseOption('donation-code'),
  };
}
