export {en as englishAtStart} from './en';

/** A phone has all of English from the start, so nothing is left to load. */
export const loadEnglish = async (): Promise<object> => ({});
