import {gzipSync} from 'node:zlib';
import {clock} from '../../../../server/test/support';
import {noAnswer} from './phone';

const BYTES_PER_MS = 400_000 / 8 / 1000;
const ROUND_TRIP_MS = 150;
const DROPS_EVERY_MS = 20_000;

/** 400 kbit/s, cut every 20 s, on the test's clock. A request that is under way at a cut gets no answer. */
export function weakLink(untilCut = DROPS_EVERY_MS) {
  const link = {cuts: 0, ms: 0, network};

  function carries(bytes: number): boolean {
    const needed = Math.ceil(ROUND_TRIP_MS / 2 + bytes / BYTES_PER_MS);
    const taken = Math.min(needed, untilCut);
    clock.advance(taken);
    link.ms += taken;
    link.cuts += Number(needed >= untilCut);
    const arrived = needed < untilCut;
    untilCut = arrived ? untilCut - needed : DROPS_EVERY_MS;
    return arrived;
  }

  async function network(_route, send, {data = ''}) {
    const reply = carries(Buffer.byteLength(data)) && (await send());
    return reply && carries(gzipSync(reply.data).length) ? reply : noAnswer();
  }
  return link;
}

/** Makes every page as small as this. */
export const withRoom = room => (route, send, request) => {
  request.params &&= {...request.params, ...(route === 'GET /sync' && {room})};
  request.data &&= request.data.replace(/"room":\d+/, `"room":${room}`);
  return send();
};
