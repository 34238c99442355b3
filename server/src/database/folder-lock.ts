/**
 * The process that uses a data folder listens on a socket in it. The kernel accepts connections for as long as that
 * process lives, however busy it is, and refuses them the moment it dies. A lock that is judged by its age could not
 * tell a crash from a long query. The socket is also how `backup` reaches a running server.
 */
import {createHash} from 'node:crypto';
import {once} from 'node:events';
import {chmod, mkdir, mkdtemp, realpath, rm, symlink} from 'node:fs/promises';
import http from 'node:http';
import net from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import lockfile from 'proper-lockfile';
import {OperatorError} from '../operator-error.ts';

const SOCKET = 'server.sock';
const LONGEST_SOCKET_PATH = 100;

export interface FolderLock {
  /** Answers what other processes ask of the folder's holder. Until this is called, they get 503. */
  answerWith(listener: http.RequestListener): void;
  release(): Promise<void>;
}

async function withAddress<T>(dataDir: string, use: (address: string) => Promise<T>): Promise<T> {
  const folder = await realpath(dataDir);
  if (process.platform === 'win32') {
    return use(`\\\\.\\pipe\\return-visit-tracker-${createHash('sha256').update(folder).digest('hex')}`);
  }
  if (Buffer.byteLength(path.join(folder, SOCKET)) <= LONGEST_SOCKET_PATH) {
    return use(path.join(folder, SOCKET));
  }
  const shortcut = await mkdtemp(path.join(tmpdir(), 'rvt-'));
  try {
    await symlink(folder, path.join(shortcut, 'data'));
    return await use(path.join(shortcut, 'data', SOCKET));
  } finally {
    await rm(shortcut, {recursive: true});
  }
}

/** A connection to the process that holds the folder, or null when none does. */
export async function reachHolder(dataDir: string): Promise<net.Socket | null> {
  try {
    return await withAddress(dataDir, async address => {
      const socket = net.connect(address);
      await once(socket, 'connect');
      return socket;
    });
  } catch (error) {
    if (['ENOENT', 'ECONNREFUSED'].includes((error as NodeJS.ErrnoException).code ?? '')) {
      return null;
    }
    throw error;
  }
}

async function claim(dataDir: string): Promise<FolderLock> {
  const holder = await reachHolder(dataDir);
  if (holder) {
    holder.destroy();
    throw new OperatorError(
      `Another server is already using ${dataDir}. Stop it first: one process at a time can open that folder.`,
    );
  }
  const socketFile = path.join(dataDir, SOCKET);
  await rm(socketFile, {force: true});
  let answer: http.RequestListener = (_request, response) => response.writeHead(503).end();
  const server = http.createServer((request, response) => answer(request, response));
  await withAddress(dataDir, address => once(server.listen(address), 'listening'));
  if (process.platform !== 'win32') {
    await chmod(socketFile, 0o600);
  }
  return {
    answerWith: listener => (answer = listener),
    async release() {
      await rm(socketFile, {force: true});
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}

export async function lockFolder(dataDir: string): Promise<FolderLock> {
  try {
    await mkdir(dataDir, {recursive: true, mode: 0o700});
    // Two servers that start together after a crash must not both replace the dead socket.
    const endTurn = await lockfile.lock(dataDir, {
      lockfilePath: path.join(dataDir, 'starting.lock'),
      stale: 5000,
      retries: {retries: 40, factor: 1, minTimeout: 200},
    });
    return await claim(dataDir).finally(endTurn);
  } catch (error) {
    throw error instanceof OperatorError
      ? error
      : new OperatorError(`DATA_DIR cannot be used: ${(error as Error).message}.`);
  }
}
