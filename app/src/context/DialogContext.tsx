import {createContext} from 'react';
import {useProvided} from './useProvided';

export interface Question {
  title: string;
  message?: string;
  /** The verb on the button that goes ahead. */
  action?: string;
  cancel?: string;
  destructive?: boolean;
}

export interface Dialogs {
  confirm: (question: Question & {action: string}) => Promise<boolean>;
  tell: (news: Pick<Question, 'title' | 'message'>) => void;
  /** Tells the user why something that they asked for did not happen. */
  showFailure: (error: unknown) => void;
  /** Takes away an open question, which is then never answered. */
  withdraw: () => void;
}

export const DialogContext = createContext<Dialogs | null>(null);

export const useDialogs = (): Dialogs => useProvided(DialogContext);
