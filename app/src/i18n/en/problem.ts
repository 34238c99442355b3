/** The server words its messages from the same sentences, so the English ones stand in `rules`. */
export {PROBLEMS as problem} from '@rvt/rules';

/** Under a form's field these take the place of the sentences that would name it. */
export const besideField = {
  invalid: {
    required: 'Please fill this in.',
    too_long: 'This is too long. It can hold up to {{limit}} characters.',
    unstorable: 'This holds a hidden character that cannot be saved. Try typing it again.',
    email: 'An email address looks like name@example.org.',
  },
} as const;
