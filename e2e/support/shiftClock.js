// Loaded into the server's process, which reads all time through Date.
const shift = Number(process.env.CLOCK_SHIFT_MS);
const realNow = Date.now;

// A wrapped Date is slower, and the benchmarks time this process.
if (shift) {
  Date.now = () => realNow() + shift;
  globalThis.Date = new Proxy(Date, {
    construct: (RealDate, args, target) => Reflect.construct(RealDate, args.length ? args : [Date.now()], target),
  });
}
