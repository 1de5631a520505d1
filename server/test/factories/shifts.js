import { randomUUID } from 'node:crypto';

export function postShift(member, overrides) {
  return member.client.post('/shifts').send({ id: randomUUID(), openingFloat: 1000, ...overrides });
}

/** Opens a shift with a float of 1,000. */
export async function openTestShift(member) {
  const response = await postShift(member).expect(201);
  return response.body;
}

/** Requests a cash move. By default it takes out 100. */
export function postCashMove(member, shift, overrides) {
  const body = {
    id: randomUUID(),
    direction: 'out',
    amount: 100,
    reason: 'Supplies',
    ...overrides,
  };
  return member.client.post(`/shifts/${shift.id}/cash-moves`).send(body);
}

export function postShiftClose(member, shift, countedCash = 1000) {
  return member.client.post(`/shifts/${shift.id}/close`).send({ countedCash });
}

export async function closeTestShift(member, shift, countedCash) {
  const response = await postShiftClose(member, shift, countedCash).expect(200);
  return response.body;
}

export async function fetchShift(member, shift) {
  const response = await member.client.get(`/shifts/${shift.id}`).expect(200);
  return response.body;
}
