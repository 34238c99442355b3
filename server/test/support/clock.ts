/** Moves `Date` for the whole process, the server under test included. The moved clock keeps ticking. */
const RealDate = Date;
let offset = 0;

const now = () => RealDate.now() + offset;
const MovedDate = new Proxy(RealDate, {
  construct: (target, args, newTarget) => Reflect.construct(target, args.length > 0 ? args : [now()], newTarget),
  get: (target, key) => (key === 'now' ? now : Reflect.get(target, key)),
});

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const clock = {
  set(instant: string | number | Date) {
    offset = new RealDate(instant).getTime() - RealDate.now();
    globalThis.Date = MovedDate;
  },
  advance(ms: number) {
    clock.set(now() + ms);
  },
  reset() {
    offset = 0;
    globalThis.Date = RealDate;
  },
};
