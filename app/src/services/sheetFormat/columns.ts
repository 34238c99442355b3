import type {Fields} from '@rvt/rules';
import type {en} from '../../i18n/en';

/** What a column can hold. */
export type Column = keyof typeof en.sheet.heading;

type Declared =
  keyof Fields['returnVisit'] | Exclude<keyof Fields['visit'], 'rvId' | 'claimantId' | 'partnerId' | 'isIntroduction'>;

/** A newly declared field is a type error here until it has a heading, and then wherever columns are read or written. */
export type EveryFieldHasColumn<Field extends Column = Declared> = Field;
