import { expect, test } from 'vitest';

import { parseCommand } from './parse-command';

const NOW = new Date('2026-01-08T10:00:00Z');

test('grant-plan accepts any letter case', () => {
  expect(parseCommand(['grant-plan', ' Parent@Miska.test', 'Pro'], NOW)).toEqual({
    name: 'grant-plan',
    emailOrId: 'parent@miska.test',
    subscription: { plan: 'pro', planExpiresAt: null },
  });
});

test('--until includes the whole day', () => {
  const command = parseCommand(['grant-plan', 'a@miska.test', 'pro', '--until', '2026-01-08'], NOW);

  expect(command.subscription.planExpiresAt).toEqual(new Date('2026-01-08T23:59:59.999Z'));
});

test.for([
  ['grant-plan a@miska.test gold', 'The plan must be free or pro, but is "gold".'],
  ['grant-plan a@miska.test pro --until 2026-02-30', 'must be a date as YYYY-MM-DD'],
  ['grant-plan a@miska.test pro --until 2026-01-07', 'must not be in the past'],
  ['grant-plan a@miska.test pro 2026-12-31', 'Usage:'],
  ['grant-plan a@miska.test', 'Usage:'],
  ['change-epoch a@miska.test', 'Usage:'],
  ['restore', 'Usage:'],
])('"%s" fails with "%s"', ([commandLine, expectedMessage]) => {
  expect(() => parseCommand(commandLine.split(' '), NOW)).toThrow(expectedMessage);
});
