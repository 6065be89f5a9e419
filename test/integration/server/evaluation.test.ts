import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { sendDefaultReply, sendJsonReply, startLlmMock } from '@test/server/llm-mock';
import { runScript } from '@test/server/script-process';
import { afterEach, beforeEach, expect, test } from 'vitest';

// The mock's items total 235 kcal and 16 g of carbs.
const expected = { kcal: 200, proteinG: 16, carbsG: 30, fatG: 12 };
const TEXT_LINE = JSON.stringify({ id: 'breakfast', text: 'eggs and toast', expected });
const PHOTO_LINE = JSON.stringify({ photoPath: 'meal.jpg', expected });

let directory;
let llm;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'miska-evaluation-'));
  llm = await startLlmMock();
});
afterEach(() => Promise.all([rm(directory, { recursive: true }), llm.close()]));

async function evaluateLines(lines) {
  const filePath = join(directory, 'meals.jsonl');
  await writeFile(filePath, lines.join('\n'));
  const variables = { LLM_BASE_URL: llm.baseUrl, LLM_MODEL: 'mock-model' };
  return runScript(['server/evaluation/main.ts', filePath], variables);
}

test("the report compares the sum of a meal's items with its expected totals", async () => {
  const { exitCode, stdout } = await evaluateLines([TEXT_LINE]);

  expect(exitCode).toBe(0);
  expect(stdout).toMatch(/Mean absolute error, energy +35\.0 kcal/);
  expect(stdout).toMatch(/Mean absolute error, carbs +14\.0 g/);
});

test('progress is written to standard error', async () => {
  expect((await evaluateLines([TEXT_LINE, TEXT_LINE])).stderr).toContain('2/2');
});

test('a byte order mark, CRLF and blank lines are accepted', async () => {
  await evaluateLines([`\uFEFF${TEXT_LINE}\r`, '\r', `${TEXT_LINE}\r`]);

  expect(llm.requests).toHaveLength(2);
});

test('a photo is read relative to the file', async () => {
  await writeFile(join(directory, 'meal.jpg'), Buffer.from([0xff, 0xd8, 0xff]));

  await evaluateLines([PHOTO_LINE]);

  const [, photoPart] = llm.requests[0].body.messages[1].content;
  expect(photoPart.image_url.url).toBe('data:image/jpeg;base64,/9j/');
});

test('a meal with no food is a failure, and the run continues', async () => {
  llm.setResponder((response) => {
    sendJsonReply(response, { items: [] });
    llm.setResponder(sendDefaultReply);
  });

  const { stdout } = await evaluateLines([TEXT_LINE, TEXT_LINE]);

  expect(stdout).toMatch(/Failures +50\.0% \(1 of 2\)/);
});

test('a run in which every meal fails gives the reason and exits with 1', async () => {
  llm.setResponder((response) => response.writeHead(404).end());

  expect(await evaluateLines([TEXT_LINE])).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining('The LLM answered with status 404.'),
  });
});

test.for([
  ['malformed JSON', '{"text":', /line 2: .*JSON/],
  ['no expected totals', '{"text": "soup"}', /line 2: .*at expected/s],
  ['no text or photo', JSON.stringify({ expected }), /line 2: .*text or photoPath/],
  ['a missing photo', PHOTO_LINE, /line 2: .*meal\.jpg/],
])('a line with %s is named before any LLM call', async ([, line, expectedMessage]) => {
  const result = await evaluateLines([TEXT_LINE, line]);

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(expectedMessage) });
  expect(llm.requests).toEqual([]);
});
