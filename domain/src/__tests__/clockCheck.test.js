import { createClockCheck, isClockCorrect } from '../clockCheck.js';

const serverTime = '2027-01-08T06:00:00Z';
const parseTime = (time) => new Date(`2027-01-08T${time}Z`);

test.each([
  ['06:05:00', true],
  ['06:05:01', false],
  ['05:55:00', true],
  ['05:54:59', false],
])("a phone that shows %s at the server's 06:00:00 is correct: %s", (time, expected) => {
  const now = parseTime(time);
  const clockCheck = createClockCheck({ serverTime, sentAt: now, receivedAt: now });

  expect(isClockCorrect(clockCheck, now)).toBe(expected);
});

test('a clock that is set behind the last server time is incorrect', () => {
  const checkedAt = parseTime('06:00:00');
  const clockCheck = createClockCheck({ serverTime, sentAt: checkedAt, receivedAt: checkedAt });

  expect(isClockCorrect(clockCheck, parseTime('05:59:00'))).toBe(false);
});

test('an hour in the background before the response is handled is not skew', () => {
  const interval = { sentAt: parseTime('05:59:59'), receivedAt: parseTime('07:00:00') };

  expect(createClockCheck({ serverTime, ...interval }).skewMs).toBe(0);
});
