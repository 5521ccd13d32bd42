import { spawn } from 'node:child_process';
import path from 'node:path';

import { waitUntil } from './wait-until';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
// Nothing else is inherited, so a test server never receives a developer's store credentials.
const INHERITED_VARIABLE_PATTERN = /^(PATH|HOME|USER|TMPDIR|PG[A-Z]+)$/;

type Command = [executable: string, ...commandArguments: string[]];

/** `entryPath` is relative to the project's root. */
export function buildNodeCommand(entryPath: string): Command {
  return [process.execPath, '--require', 'tsx/cjs', entryPath];
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs the server in a child process, on loopback. Rejects with its output if it fails to start. */
export async function startServerProcess(
  environment: Record<string, string>,
  [executable, ...commandArguments] = buildNodeCommand('server/src/main.ts'),
) {
  const inheritedVariables = Object.fromEntries(
    Object.entries(process.env).filter(([name]) => INHERITED_VARIABLE_PATTERN.test(name)),
  );
  const child = spawn(executable, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...inheritedVariables,
      NODE_ENV: 'production',
      HOST: '127.0.0.1',
      PORT: '0',
      ...environment,
    },
  });
  let output = '';
  let hasExited = false;
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  child.on('close', () => (hasExited = true));

  /** Resolves to the exit code, which is null when the signal killed the process. */
  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    await waitUntil(() => hasExited);
    return child.exitCode;
  }

  const findPort = () => /Listening on port (\d+)"/.exec(output)?.[1];
  try {
    await waitUntil(() => hasExited || findPort() !== undefined);
  } catch (error) {
    await stop('SIGKILL');
    throw error;
  }
  const port = findPort();
  if (!port) throw new Error(`The server exited with code ${child.exitCode}: ${output}`);

  return { port, url: `http://127.0.0.1:${port}`, getOutput: () => output, stop };
}
