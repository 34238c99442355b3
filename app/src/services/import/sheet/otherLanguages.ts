// Written by `npm run generate` from app/src/i18n.
// prettier-ignore
export const SHEET_WORDS: Record<string, object> = {
};
