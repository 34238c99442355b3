import type {Instant} from '../model.ts';
import {byServer} from './field.ts';

/** Typed text that lost its field to an edit whose author had not seen it. */
export interface CrossedText {
  field: string;
  text: string;
  /** When it was typed. */
  at: Instant;
}

/** Every entity with typed text declares this. It is null while nothing waits to be settled. */
export const crossed = byServer<CrossedText[] | null>(null);
