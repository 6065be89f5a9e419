import { expect, test } from 'vitest';

import { getClientKey } from './client-key';

test.for([
  ['192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.1'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2'],
  ['2001:db8:1:2::6', '2001:db8:1:2'],
  ['2001:db8::6', '2001:db8:0:0'],
  ['2001::2:3:4:5:6', '2001:0:0:2'],
  ['::1', '0:0:0:0'],
])('the key of %s is %s', ([ipAddress, expectedKey]) => {
  expect(getClientKey(ipAddress)).toBe(expectedKey);
});
