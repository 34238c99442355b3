/** Plain HTTP. Axios's own adapter, with its progress streams and compression, costs more than the server's answer. */
import {Agent, request as send} from 'node:http';

const agent = new Agent({keepAlive: true});

export const sendPlainly = ({method, baseURL, url, params = {}, headers, data}) =>
  new Promise<{status; headers; data: string}>((resolve, reject) => {
    const query = new URLSearchParams(Object.entries<string>(params).filter(([, value]) => (value ?? null) !== null));
    const options = {agent, method, headers: {...headers.toJSON(), ...(!data && {'Content-Type': 'text/plain'})}};
    send(`${baseURL}${url}?${query}`, options, reply => {
      let text = '';
      reply
        .setEncoding('utf8')
        .on('data', part => (text += part))
        .on('end', () => resolve({status: reply.statusCode, headers: reply.headers, data: text}))
        .on('error', reject);
    })
      .on('error', reject)
      .end(data);
  });
