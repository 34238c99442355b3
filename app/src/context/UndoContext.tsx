import {createContext} from 'react';
import {useProvided} from './useProvided';

export interface UndoOffer {
  /** What was just done, as a sentence. */
  message: string;
  undo: () => void;
  /** Called once if the offer ends untaken: its time ran out, or another took its place. */
  onLapse?: () => void;
}

export interface Undo {
  /** Shows the toast on whichever screen is in front. There is one offer at a time. */
  offer: (offer: UndoOffer) => void;
  /** The same toast without Undo, for a step whose result is out of view. */
  report: (message: string) => void;
  withdraw: () => void;
}

export const UndoContext = createContext<Undo | null>(null);

/** Apart from `UndoContext`, so that making an offer renders only the toast. */
export const ShownOfferContext = createContext<{
  message: string;
  touchY: number;
  onUndo?: () => void;
  final?: boolean;
} | null>(null);

export const useUndo = (): Undo => useProvided(UndoContext);
