import type {Instant} from '@rvt/rules';

/** The route of a form. */
export interface FormPlace {
  name: string;
  params?: {rvId?: string};
}

/** A half-typed form. Of its RV it holds only the name, and what stood in the fields that the user changed. */
export interface FormDraft extends FormPlace {
  began: Record<string, unknown>;
  entered: Record<string, unknown>;
  alias?: string;
  typedAt: Instant;
}

export interface FormDrafts {
  /** Oldest first. */
  all: () => FormDraft[];
  at: (place: FormPlace) => FormDraft | undefined;
  keep: (draft: FormDraft) => void;
  drop: (place: FormPlace) => void;
}
