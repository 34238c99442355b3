import {spawnSync} from 'node:child_process';

/** Runs each command even when an earlier one fails, then prints what happened and sets the exit code. */
export function runSteps(steps: Record<string, string>, env: NodeJS.ProcessEnv = {}): void {
  const outcomes = Object.entries(steps).map(([name, command]) => {
    console.log(`\n## ${name}\n`);
    const startedAt = Date.now();
    const passed = spawnSync(command, {shell: true, stdio: 'inherit', env: {...process.env, ...env}}).status === 0;
    if (!passed) {
      process.exitCode = 1;
    }
    return `${passed ? 'ok    ' : 'FAILED'} ${name} (${Math.round((Date.now() - startedAt) / 1000)} s)`;
  });
  console.log(`\n${outcomes.join('\n')}`);
}
