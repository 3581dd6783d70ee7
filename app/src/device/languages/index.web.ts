// expo-localization reads the same list, but builds number formats for each entry at start-up.
export const deviceLanguages = (): readonly string[] => navigator.languages;
