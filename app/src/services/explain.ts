import {nameOfProblem, type Problem} from '@rvt/rules';
import {t} from '../i18n';
import {Failure} from './failure';

/** A refusal in the user's language. One that the catalogue lacks keeps the words that it came with. */
export function wordProblem(problem: Problem, besideField = false): string {
  const name = nameOfProblem(problem);
  if (!name) {
    return problem.message;
  }
  const {params = {}, message} = problem;
  const keys = besideField ? [`besideField.${name}`, `problem.${name}`] : [`problem.${name}`];
  return t(keys, {defaultValue: message, replace: params, count: params.count as number | undefined});
}

/** A sentence for the user on why a call failed. */
export function explain(error: unknown): string {
  if (!(error instanceof Failure)) {
    return t('common.failure.unexpected');
  }
  return error.problem ? wordProblem(error.problem) : t(`common.failure.${error.kind}`);
}
