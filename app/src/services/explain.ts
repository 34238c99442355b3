import {t} from '../i18n';
import {Failure} from './failure';

/** A sentence for the user on why a call failed. */
export const explain = (error: unknown): string =>
  error instanceof Failure
    ? (error.problem?.message ?? t(`common.failure.${error.kind}`))
    : t('common.failure.unexpected');
