import * as part from './SignedIn';

/** The screens behind the sign-in. A phone has them in its bundle, and a browser fetches them later. */
export const useSignedIn: (needed: boolean) => typeof part | undefined = () => part;
