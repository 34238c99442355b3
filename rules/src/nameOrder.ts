/** The order of names differs by language, so the app passes its user's. */
export type NameOrder = (a: string, b: string) => number;

export const engineOrder: NameOrder = (a, b) => a.localeCompare(b);

export const nameOrderIn = (language?: string): NameOrder => new Intl.Collator(language, {numeric: true}).compare;
