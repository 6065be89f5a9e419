import { beforeAll, describe, expect, it } from 'vitest';

import { exportProductionBundles } from './export-production-bundles';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

let bundles;

beforeAll(async () => {
  bundles = await exportProductionBundles();
});

describe.each(['ios', 'android'])('the %s production bundle', (platform) => {
  it('is Hermes bytecode', () => {
    expect(bundles[platform].bytecode.toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });

  it('holds the production entry and the routes', () => {
    expect(bundles[platform].sourcePaths).toEqual(
      expect.arrayContaining(['/expo/index.tsx', '/expo/components/today/TodayScreen.tsx']),
    );
  });

  it('holds no module from dev/, test/ or server/, and no test file', () => {
    const forbiddenPath = /^\/(dev|test|server|bench)\/|\.test\.tsx?$|\/(msw|sql\.js)\//;

    expect(bundles[platform].sourcePaths.filter((path) => forbiddenPath.test(path))).toEqual([]);
  });

  it('holds no test login', () => {
    expect(bundles[platform].bytecode.includes('@miska.test')).toBe(false);
  });
});
