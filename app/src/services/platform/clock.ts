import type {Clock} from '../../types/platform';
import {timeZone} from './locale';

export const clock: Clock = {
  now: () => new Date(),
  steady: () => performance.now(),
  timeZone,
  after(milliseconds, action) {
    const timer = setTimeout(action, milliseconds);
    return () => clearTimeout(timer);
  },
};
