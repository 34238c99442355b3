import {PROTOCOL, PROTOCOL_HEADER, problem as problemNamed, type Problem} from '@rvt/rules';
import type {AxiosRequestConfig} from 'axios';
import type {Platform} from '../../types/platform';
import {Failure} from '../failure';
import {untilSilent} from './silence';

export interface Request extends Pick<AxiosRequestConfig, 'params' | 'data' | 'headers'> {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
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

function refuseOtherProtocol(theirs: number): void {
  if (theirs !== PROTOCOL) {
    const behind = theirs < PROTOCOL ? 'server' : 'app';
    throw new Failure('refused', problemNamed(`${behind}_behind`), 412, behind);
  }
}

export function createCall({http, clock}: Pick<Platform, 'http' | 'clock'>, baseURL: string): Call {
  return async ({expect, ...request}) => {
    const named = {
      headers: {...request.headers, [PROTOCOL_HEADER]: PROTOCOL},
      // A 1.0.0 server ignores the header, but where it takes parameters an unknown one makes it apply nothing.
      params: request.params && {...request.params, protocol: PROTOCOL},
    };
    const {status, data, headers} = await untilSilent(clock, watched =>
      http.request({...request, ...named, ...watched, baseURL, validateStatus: null}),
    ).catch(() => {
      // An axios error carries the request's body and token, so it goes no further.
      throw new Failure('unreachable');
    });

    const worked = status < 300 && (expect ? data?.[expect] !== undefined : status === 204);
    const problem = status >= 400 ? problemIn(data) : undefined;
    // A proxy's answer names no version either, so silence counts only in a reply that is surely the server's own.
    if (problem ? status === 412 || problem.field === 'protocol' : worked && request.url === '/config') {
      refuseOtherProtocol(Number(headers[PROTOCOL_HEADER] ?? 1));
    }
    if (worked) {
      return data;
    }
    throw new Failure(problem ? 'refused' : 'unreachable', problem, status);
  };
}
