import { describe, expect, it } from 'vitest';

import { createRule, hasMatchingRule } from './rule';

function isMatch(text, ...termLists) {
  return hasMatchingRule({ rule: createRule(...termLists) }, text);
}

describe('createRule', () => {
  it('does not match a term inside a longer word', () => {
    expect(isMatch(' маракуя ', 'рак')).toBe(false);
  });

  it('matches any ending after an asterisk', () => {
    expect(isMatch(' таблетками ', 'таблет*')).toBe(true);
  });

  it('matches a number for a hash sign', () => {
    expect(isMatch(' 500 mg ', '# mg')).toBe(true);
  });

  it.each([
    [' lose weight ', true],
    [' lose a bit of weight ', true],
    [' lose a little bit of weight ', false],
  ])('limits a gap to three words:%s', (text, expected) => {
    expect(isMatch(text, 'lose ... weight')).toBe(expected);
  });

  it.each([
    [' pain in my chest ', true],
    [' chest day ', false],
  ])('needs a term of every list:%s', (text, expected) => {
    expect(isMatch(text, 'chest', 'pain, tight')).toBe(expected);
  });
});
