// With no timings from an earlier run Jest starts its largest files first, and these would end alone on one core.
import sequencer from '@jest/test-sequencer';

const LONG = /\/(model|routes|simulation|command|kills)\.test\.ts$/;

export default class extends sequencer.default {
  sort(tests) {
    return super.sort(tests).sort((a, b) => LONG.test(b.path) - LONG.test(a.path));
  }
}
