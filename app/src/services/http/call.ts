import type {Problem} from '@rvt/rules';
import {isAxiosError, type AxiosInstance, type AxiosRequestConfig} from 'axios';
import {Failure} from '../failure';

const FIRST_TIMEOUT_MS = 15_000;
const LONGEST_TIMEOUT_MS = 120_000;

export interface Request extends Pick<AxiosRequestConfig, 'params' | 'data' | 'headers'> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  /** A key of the expected reply, or none for a 204. It tells our server's answer from a captive portal's. */
  expect?: string;
}

/** Resolves with our server's answer. Anything else rejects with a `Failure`. */
export type Call = <Reply = void>(request: Request) => Promise<Reply>;

/** Only our server's own verdict counts: a proxy's bare 401 is `unreachable`. */
export const isRefusal = (error: unknown, ...statuses: number[]): boolean =>
  error instanceof Failure && error.kind === 'refused' && statuses.some(status => status === error.status);

function problemIn(body: {error?: Partial<Problem>} | null): Problem | undefined {
  const error = body?.error;
  return typeof error?.code === 'string' && typeof error.message === 'string' ? (error as Problem) : undefined;
}

export function createCall(http: AxiosInstance, baseURL: string): Call {
  // A large sync on a slow link needs longer, and would otherwise time out for ever.
  const extendedTimeouts = new Map<string, number>();

  return async ({expect, ...request}) => {
    const route = `${request.method} ${request.url}`;
    const timeout = extendedTimeouts.get(route) ?? FIRST_TIMEOUT_MS;
    const {status, data} = await http
      .request({...request, baseURL, timeout, validateStatus: null, transitional: {clarifyTimeoutError: true}})
      .catch((error: unknown) => {
        if (isAxiosError(error) && error.code === 'ETIMEDOUT') {
          extendedTimeouts.set(route, Math.min(2 * timeout, LONGEST_TIMEOUT_MS));
        }
        // An axios error carries the request's body and token, so it goes no further.
        throw new Failure('unreachable');
      });
    extendedTimeouts.delete(route);

    if (status < 300 && (expect ? data?.[expect] !== undefined : status === 204)) {
      return data;
    }
    const problem = status >= 400 ? problemIn(data) : undefined;
    throw new Failure(problem ? 'refused' : 'unreachable', problem, status);
  };
}
