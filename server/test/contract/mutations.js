import * as fc from 'fast-check';

const MALFORMED_TEXTS = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  '\uffff',
  'a\r\nb',
  '%',
  '\\',
  "'; DROP TABLE stores; --",
  '{"a",b}',
  'NULL',
  '__proto__',
  '１２３',
  '𠮷'.repeat(15),
  // NFKC expands each of these characters to 18.
  'ﷺ'.repeat(20),
  '9'.repeat(20),
  'a'.repeat(5000),
];

const MALFORMED_NUMBERS = [-1, 0, 0.5, 2 ** 15, 2 ** 31, -(2 ** 31) - 1, 2 ** 53, 1e308, 1e-7];
const OTHER_TYPE_VALUES = [undefined, null, true, 1, 'text', [], [null], {}];

const MALFORMED_DAYS = ['0000-01-01', '0001-01-01', '1969-12-31', '2027-02-29', '9999-12-31'];
const MALFORMED_VALUES_BY_FORMAT = {
  uuid: ['00000000-0000-0000-0000-000000000000', 'ABCDEF00-0000-4000-8000-000000000000'],
  date: MALFORMED_DAYS,
  'date-time': [
    ...MALFORMED_DAYS.map((day) => `${day}T23:59:59Z`),
    '2026-12-31T23:59:60Z',
    '2027-01-08T06:00:00+08',
    '2027-01-08T06:00:00+23:59',
    '2027-01-08 06:00:00.123456789z',
  ],
};

function listSchemaFields(schema, path) {
  const childSchemas = schema.items ? { 0: schema.items } : (schema.properties ?? {});
  return [
    { path, schema: schema.allOf?.[0] ?? schema },
    ...Object.entries(childSchemas).flatMap(([key, child]) =>
      listSchemaFields(child, [...path, key]),
    ),
  ];
}

/** Lists every value that the operation accepts, as its `schema` and its `path` in a request. */
export function listFields({ parameters, bodySchema }) {
  const parameterFields = parameters
    .filter((parameter) => parameter.in !== 'header')
    .map(({ in: location, name, schema }) => ({
      path: location === 'path' ? [name] : ['query', name],
      schema,
    }));
  return [...parameterFields, ...(bodySchema ? listSchemaFields(bodySchema, ['body']) : [])];
}

export function getValue(request, path) {
  return path.reduce((parent, key) => parent?.[key], request);
}

export function replaceValue(parent, [key, ...remainingPath], value) {
  if (key === undefined) return value;
  const child = replaceValue(parent?.[key], remainingPath, value);
  return Array.isArray(parent) ? parent.with(key, child) : { ...parent, [key]: child };
}

function listMalformedValues(schema, validValue) {
  switch (schema.type) {
    case 'string':
      return [
        ...(MALFORMED_VALUES_BY_FORMAT[schema.format] ?? MALFORMED_TEXTS),
        ...['9', '0', '茶'].map((character) =>
          character.repeat(Math.min(schema.maxLength ?? 1, 1000)),
        ),
      ];
    case 'integer':
    case 'number':
      return [...MALFORMED_NUMBERS, schema.minimum, schema.maximum];
    case 'array':
      return [[], [validValue, validValue].flat()];
    default:
      return OTHER_TYPE_VALUES;
  }
}

function createFieldMutation(request, { path, schema }) {
  const malformedValues = listMalformedValues(schema, getValue(request, path));
  return fc
    .oneof(
      { arbitrary: fc.constantFrom(...malformedValues), weight: 4 },
      { arbitrary: fc.constantFrom(...OTHER_TYPE_VALUES), weight: 1 },
    )
    .map((value) => ({ path, value }));
}

function createFileMutation(file) {
  const insertion = fc.oneof(
    fc.uint8Array(),
    fc.constantFrom(...MALFORMED_TEXTS, '"', ',', '\n', '-'),
  );
  return fc
    .tuple(fc.nat(file.length), fc.nat(8), insertion)
    .map(([index, removedCount, content]) => ({
      path: ['file'],
      value: Buffer.concat([
        file.subarray(0, index),
        Buffer.from(content),
        file.subarray(index + removedCount),
      ]),
    }));
}

/** Generates `{ path, value }`: one malformed or extreme value for one part of `request`. */
export function createMutationArbitrary(operation, request) {
  return fc.oneof(
    fc.constant({ path: ['query', 'unknown'], value: '1' }),
    ...listFields(operation).map((field) => ({
      arbitrary: createFieldMutation(request, field),
      weight: 10,
    })),
    ...(request.file ? [{ arbitrary: createFileMutation(request.file), weight: 30 }] : []),
  );
}
