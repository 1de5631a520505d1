import { assertValidRequest, assertValidResponse, findOperation } from '../contract';

test('a path is matched to its route and parameters', () => {
  expect(findOperation('post', '/invoices/42/void')).toMatchObject({
    route: 'POST /invoices/{id}/void',
    params: { id: '42' },
  });
});

test.each([
  ['get', '/number-availability'],
  ['patch', '/stores/current'],
])('a response to %s %s without its required fields is reported', (method, url) => {
  expect(() => assertValidResponse(findOperation(method, url), {})).toThrow(/required property/);
});

test('a request with an unknown field is reported', () => {
  const operation = findOperation('post', '/number-blocks/42/return');

  expect(() => assertValidRequest(operation, { next: 1, end: 50 })).toThrow(/additional/);
});
