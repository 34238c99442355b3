import {createCell} from './observable';

/** The join code that a newcomer came with, so that they need not type it again to join the group. */
export const invitation = createCell('');
