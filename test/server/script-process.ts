import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';

type Variables = Record<string, string>;

interface ScriptResult {
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

interface ServerProcess {
  url: string;
  /** Sends `signal` and returns the exit code, which is `null` if the signal ended the process. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

/** The process gets only `variables`, so the developer's own settings cannot reach it. */
function spawnScript(args: string[], variables: Variables): ChildProcessWithoutNullStreams {
  const env = variables as NodeJS.ProcessEnv;
  return spawn(process.execPath, ['--import', 'tsx', ...args], { env });
}

/** Runs a TypeScript entry point to its end. `args` starts with its path. */
export async function runScript(args: string[], variables: Variables): Promise<ScriptResult> {
  const child = spawnScript(args, variables);
  const [stdout, stderr] = await Promise.all([
    readText(child.stdout),
    readText(child.stderr),
    once(child, 'exit'),
  ]);
  return { exitCode: child.exitCode, stdout, stderr };
}

/** Starts the production entry point on an ephemeral port. */
export async function startServerProcess(variables: Variables): Promise<ServerProcess> {
  const child = spawnScript(['server/main.ts'], { ...variables, PORT: '0' });
  const stderr = readText(child.stderr);
  const exit = once(child, 'exit');
  const [firstOutput] = await Promise.race([once(child.stdout, 'data'), exit]);
  const url = String(firstOutput).match(/http:\S+/)?.[0];
  if (url === undefined) {
    child.kill('SIGKILL');
    throw new Error(`The server did not start: ${await stderr}`);
  }
  return {
    url,
    async stop(signal) {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
