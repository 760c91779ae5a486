/**
 * Stands in for react-native-web's module, which builds an `Intl.Locale` at every draw of a text
 * that has a `lang`. Both our languages run left to right.
 */
export const isLocaleRTL = (): boolean => false;
