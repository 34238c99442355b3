import {spawn} from 'node:child_process';
import {once} from 'node:events';

type Steps = Record<string, string>;

/** A step in the background prints when it ends, so that two never write over each other's lines. */
async function runInTurn(steps: Steps, env: NodeJS.ProcessEnv, inBackground: boolean): Promise<string[]> {
  const outcomes = [];
  for (const [name, command] of Object.entries(steps)) {
    const heading = `\n## ${name}\n\n`;
    const printed = [heading];
    if (!inBackground) {
      process.stdout.write(heading);
    }
    const startedAt = Date.now();
    const child = spawn(command, {
      shell: true,
      stdio: inBackground ? 'pipe' : 'inherit',
      env: {...process.env, ...env},
    });
    [child.stdout, child.stderr].forEach(output => output?.on('data', text => printed.push(text)));
    const [status] = await once(child, 'close');
    if (inBackground) {
      process.stdout.write(printed.join(''));
    }
    if (status !== 0) {
      process.exitCode = 1;
    }
    outcomes.push(`${status === 0 ? 'ok    ' : 'FAILED'} ${name} (${Math.round((Date.now() - startedAt) / 1000)} s)`);
  }
  return outcomes;
}

/** Runs each command even when an earlier one fails, then prints what happened and sets the exit code. */
export async function runSteps(steps: Steps, env: NodeJS.ProcessEnv = {}, alongside: Steps = {}): Promise<void> {
  const outcomes = await Promise.all([runInTurn(alongside, env, true), runInTurn(steps, env, false)]);
  console.log(`\n${outcomes.flat().join('\n')}`);
}
