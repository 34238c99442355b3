import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

/** The real server on its sample group. It runs apart, since React Native's preset cannot load it. */
export async function startDemoServer(settings: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/cli.ts', 'demo'], {
    cwd: path.join(__dirname, '../../..'),
    env: {PATH: process.env.PATH, PORT: '0', ...settings},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', chunk => {
      const address = /running at (\S+)/.exec(chunk)?.[1];
      if (address) {
        resolve(address);
      }
    });
    child.on('exit', () => reject(new Error('The server did not start.')));
  });
  return {url, stop: () => child.kill() && once(child, 'exit')};
}
