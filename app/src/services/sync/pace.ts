import {PAGE_LIMITS} from '@rvt/rules';
import type {Clock} from '../../types/platform';

const LEAST_ROOM = 30_000;
const AIM_MS = 5_000;
const AT_ONCE_MS = 2_000;
const LARGEST_STEP = 4;

/** Sizes pages and batches to the link, so that a cut loses a few seconds' work and no more. */
export class Pace {
  /** Bytes of JSON. */
  room: number = PAGE_LIMITS.room;

  constructor(private readonly clock: Clock) {}

  /** Times a request. Only one that `filled` its room can show that the link would take more. */
  async time<Reply>(request: Promise<Reply>, filled: (reply: Reply) => boolean): Promise<Reply> {
    const began = this.clock.now().getTime();
    const took = (): number => this.clock.now().getTime() - began;
    try {
      const reply = await request;
      this.scale(Math.min(AIM_MS / Math.max(1, took()), filled(reply) ? LARGEST_STEP : 1));
      return reply;
    } catch (error) {
      // Failing at once is being offline, which says nothing of the link.
      this.scale(took() > AT_ONCE_MS ? 1 / LARGEST_STEP : 1);
      throw error;
    }
  }

  private scale(factor: number): void {
    this.room = Math.min(PAGE_LIMITS.room, Math.max(LEAST_ROOM, Math.round(this.room * factor)));
  }
}
