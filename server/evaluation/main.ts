import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { SingleBar } from 'cli-progress';

import { createLlm } from '../ai/llm';
import { readLlmConfig } from '../config';
import { runCommand } from '../run-command';
import { formatReport } from './format-report';
import { readCases } from './read-cases';
import { type CaseResult, runCase } from './run-case';

const USAGE = `Usage: npm run eval:estimate -- <file.jsonl>

Measures the LLM of LLM_BASE_URL and LLM_MODEL. Each line has a text, a photoPath or both:
  {"text": "a boiled egg", "expected": {"kcal": 78, "proteinG": 6.3, "carbsG": 0.6, "fatG": 5.3}}`;

async function evaluateFile(filePath: string): Promise<void> {
  const config = readLlmConfig(process.env);
  const llm = createLlm(config);
  const cases = await readCases(filePath);

  const progressBar = new SingleBar({ noTTYOutput: true });
  progressBar.start(cases.length, 0);
  const results: CaseResult[] = [];
  // One call at a time: parallel calls queue in a local model server and distort the latency.
  for (const evaluationCase of cases) {
    results.push(await runCase(llm, evaluationCase));
    progressBar.increment();
  }
  progressBar.stop();

  console.log(formatReport(config.model, results));
  if (results.every((result) => !result.isEstimated)) {
    throw new Error('Every meal failed. Check LLM_BASE_URL, LLM_MODEL and LLM_API_KEY.');
  }
}

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { help: { type: 'boolean', short: 'h' } },
  });
  const [filePath] = positionals;
  if (values.help) {
    console.log(USAGE);
    return;
  }
  if (filePath === undefined || positionals.length > 1) {
    throw new Error(USAGE);
  }
  // npm runs a script in the repository root, and passes the caller's directory as INIT_CWD.
  await evaluateFile(resolve(process.env.INIT_CWD ?? '.', filePath));
});
