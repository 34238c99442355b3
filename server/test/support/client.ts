/* eslint-disable @typescript-eslint/no-explicit-any -- tests look into replies freely */
export interface Reply {
  status: number;
  headers: Headers;
  text: string;
  /** The parsed JSON, if the reply is JSON. */
  body: any;
}

export function clientFor(url: string, headers: Record<string, string> = {}) {
  async function send(method: string, path: string, body?: unknown): Promise<Reply> {
    const response = await fetch(url + path, {
      method,
      headers: body === undefined ? headers : {'content-type': 'application/json', ...headers},
      body: typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = text !== '' && response.headers.get('content-type')?.includes('json');
    return {status: response.status, headers: response.headers, text, body: isJson ? JSON.parse(text) : undefined};
  }
  return {
    send,
    get: (path: string) => send('GET', path),
    /** A string or a Buffer is sent as it is, and anything else as JSON. */
    post: (path: string, body?: unknown) => send('POST', path, body),
    put: (path: string, body?: unknown) => send('PUT', path, body),
    delete: (path: string) => send('DELETE', path),
  };
}
export type Client = ReturnType<typeof clientFor>;

export const bearer = (url: string, token: string): Client => clientFor(url, {authorization: `Bearer ${token}`});

/** Signs in over HTTP, as the app does. */
export async function signInAt(url: string, email: string, readCode: () => string | Promise<string>) {
  const anonymous = clientFor(url);
  const asked = await anonymous.post('/auth/code', {email});
  const {status, text, body} =
    asked.status === 204 ? await anonymous.post('/auth/verify', {email, code: await readCode()}) : asked;
  if (status !== 200) {
    throw new Error(`Signing in gave ${status}: ${text}`);
  }
  const {accessToken, refreshToken, user, isNew} = body;
  return {...bearer(url, accessToken), id: user.id as string, email, accessToken, refreshToken, user, isNew};
}
export type Person = Awaited<ReturnType<typeof signInAt>>;
