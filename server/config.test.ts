import { generateKeyPairSync } from 'node:crypto';

import { expect, test } from 'vitest';

import { readConfig } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://127.0.0.1/miska',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'miska@miska.test',
  AUTH_CODE_SECRET: 'a-secret-of-sufficient-length',
  LLM_BASE_URL: 'http://127.0.0.1:8080/v1',
  LLM_MODEL: 'model',
};

const APPLE_IDS = { APPLE_CLIENT_ID: 'client', APPLE_TEAM_ID: 'team', APPLE_KEY_ID: 'key' };

function readConfigWith(overrides) {
  return readConfig({ ...REQUIRED_VARIABLES, ...overrides });
}

test('the defaults are loopback, no proxy and no Apple', () => {
  expect(readConfigWith({})).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    isBehindProxy: false,
    apple: null,
  });
});

test.for(Object.keys(REQUIRED_VARIABLES))('an empty %s is named as missing', (name) => {
  expect(() => readConfigWith({ [name]: '' })).toThrow(`${name}: is required`);
});

test('all missing variables are named at once', () => {
  expect(() => readConfig({})).toThrow(/DATABASE_URL.*LLM_MODEL.*AUTH_CODE_SECRET/s);
});

test.for([
  ['DATABASE_URL', 'mysql://user:confidential@host/miska'],
  ['SMTP_URL', 'user:confidential@host'],
  ['LLM_BASE_URL', 'confidential:8080/v1'],
  ['AUTH_CODE_SECRET', 'confidential'],
  ['PORT', 'confidential'],
  ['TRUST_PROXY', 'confidential'],
])('an invalid %s is named without its value', ([name, value]) => {
  expect(() => readConfigWith({ [name]: value })).toThrow(name);
  expect(() => readConfigWith({ [name]: value })).not.toThrow('confidential');
});

test.for([
  ['true', true],
  ['false', false],
])('TRUST_PROXY=%s is %s', ([value, isBehindProxy]) => {
  expect(readConfigWith({ TRUST_PROXY: value }).isBehindProxy).toBe(isBehindProxy);
});

test('the Apple variables are all or none', () => {
  expect(() => readConfigWith(APPLE_IDS)).toThrow('APPLE_PRIVATE_KEY: is required');
});

test('an Apple key that cannot be parsed is named', () => {
  const variables = { ...APPLE_IDS, APPLE_PRIVATE_KEY: 'AuthKey.p8' };

  expect(() => readConfigWith(variables)).toThrow('must be the contents of a .p8 key file');
});

test('an Apple key can have escaped line breaks', () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const pem = privateKey.export({ type: 'pkcs8', format: 'pem' });

  const config = readConfigWith({ ...APPLE_IDS, APPLE_PRIVATE_KEY: pem.replaceAll('\n', '\\n') });

  expect(config.apple.privateKey.equals(privateKey)).toBe(true);
});
