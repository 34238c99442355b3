/** Under the 50 ms at which a tap feels late. Each pause costs a browser 4 ms or more. */
const SLICE_MS = 40;

export const nextTurn = (): Promise<void> => new Promise(resolve => setTimeout(resolve));

/** A long loop that lets the screen draw, and take taps, between its slices. */
export async function eachPaced<Item>(items: Iterable<Item>, work: (item: Item) => void): Promise<void> {
  let sliceEnds = Date.now() + SLICE_MS;
  for (const item of items) {
    work(item);
    if (Date.now() > sliceEnds) {
      await nextTurn();
      sliceEnds = Date.now() + SLICE_MS;
    }
  }
}
