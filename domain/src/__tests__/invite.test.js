import * as fc from 'fast-check';
import { inviteCodeSchema, inviteSchema, normalizeEmail } from '../invite.js';

const CODE = '3F9A07C2B41D88E05A6C';

test.each([
  '3f9a-07c2-b41d-88e0-5a6c',
  ' 3F9A 07C2 B41D 88E0 5A6C\n',
  '３Ｆ９Ａ－07C2－B41D－88E0－5A6C',
  `https://pos.example.com/join#code=${CODE}`,
  `palmtill://join?code=${CODE}`,
])('%j parses to its invite code', (text) => {
  expect(inviteCodeSchema.parse({ code: text })).toEqual({ code: CODE });
});

test('any other value is refused with INVITE_CODE_INVALID', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.jsonValue()), (code) => {
      expect(inviteCodeSchema.safeParse({ code }).error.issues[0].message).toBe(
        'INVITE_CODE_INVALID',
      );
    }),
    { seed: 1 },
  );
});

test('a full-width address parses to lower-case ASCII', () => {
  expect(inviteSchema.parse({ email: ' Ｃarl＠Example.com ' })).toEqual({
    email: 'carl@example.com',
  });
});

test.each([
  ['Carl.Wu+shop@gmail.com', 'carlwu@gmail.com'],
  ['carl.wu@googlemail.com', 'carlwu@gmail.com'],
  ['carl.wu+shop@example.com', 'carl.wu+shop@example.com'],
])('%s normalizes to %s', (email, expectedKey) => {
  expect(normalizeEmail(email)).toBe(expectedKey);
});
