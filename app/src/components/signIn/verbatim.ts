export const verbatim = {autoCapitalize: 'none', autoCorrect: false, enterKeyHint: 'go'} as const;
