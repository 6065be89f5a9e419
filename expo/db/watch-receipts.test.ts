import { createPhoneDatabase } from '@test/fixtures/phone-database';

import { listAcknowledgedIds, recordWatchReceipt } from './watch-receipts';

let now;
let database;

beforeEach(async () => {
  now = new Date('2027-01-01T12:00:00Z');
  database = await createPhoneDatabase({ getNow: () => now });
  recordWatchReceipt(database, 'message-1');
});

it('acknowledges a message for seven days', () => {
  now = new Date('2027-01-08T11:59:00Z');

  expect(listAcknowledgedIds(database)).toEqual(['message-1']);
});

it('stops acknowledging a message after seven days', () => {
  now = new Date('2027-01-08T12:00:00Z');

  expect(listAcknowledgedIds(database)).toEqual([]);
});

it('acknowledges a message again when it is resent after a month', () => {
  now = new Date('2027-02-01T12:00:00Z');

  recordWatchReceipt(database, 'message-1');

  expect(listAcknowledgedIds(database)).toEqual(['message-1']);
});

it('reports a message that is resent after a month as not new', () => {
  now = new Date('2027-02-01T12:00:00Z');

  expect(recordWatchReceipt(database, 'message-1')).toBe(false);
});
