import {check} from '@rvt/rules';
import {useFormik, type FormikErrors, type FormikProps, type FormikValues} from 'formik';
import type {Schema} from 'joi';
import {useEffect, useRef} from 'react';
import {Keyboard} from 'react-native';
import {explain, wordProblem} from '../../services/explain';
import {Failure} from '../../services/failure';

interface Options<Values> {
  /** Read once: a sync that arrives later never touches an open form. */
  initialValues: Values;
  /** The schema that the server holds the same input to. */
  schema: Schema;
  /** What the schema checks, where that is not the values themselves. */
  toInput?: (values: Values) => unknown;
  /** Rules that the schema cannot hold, such as those that need today's date. */
  validate?: (values: Values) => FormikErrors<Values>;
  /** If this rejects, the form keeps its content and shows why. */
  onSubmit: (values: Values, initialValues: Values) => Promise<unknown>;
}

export function useForm<Values extends FormikValues>(options: Options<Values>): FormikProps<Values> {
  const {initialValues, schema, toInput, validate, onSubmit} = options;
  const form = useFormik<Values>({
    initialValues,
    validate: values => {
      const {problems} = check(schema, toInput ? toInput(values) : values, true);
      const errors: Record<string, string> = {};
      for (const problem of problems) {
        errors[problem.field ?? ''] ??= wordProblem(problem, true);
      }
      return {...errors, ...validate?.(values)};
    },
    onSubmit: async (values, {setFieldError, setStatus}): Promise<void> => {
      setStatus(undefined);
      try {
        await onSubmit(values, form.initialValues);
      } catch (error) {
        const problem = error instanceof Failure ? error.problem : undefined;
        if (problem?.field !== undefined && problem.field in values) {
          setFieldError(problem.field, wordProblem(problem, true));
        } else {
          // The reason stands above the button, where large text and a keyboard would leave no room for it.
          Keyboard.dismiss();
          setStatus(explain(error));
        }
      }
    },
  });
  const {values, setStatus} = form;
  useEffect(() => setStatus(undefined), [values, setStatus]);
  // Two taps can land before `isSubmitting` has rendered.
  const running = useRef<Promise<void>>(undefined);
  const submitForm = (): Promise<void> =>
    (running.current ??= form.submitForm().finally(() => (running.current = undefined)));
  return {...form, submitForm};
}
