/** The device's preferred locale, such as zh-Hans-CN. */
export function deviceLocale(): string {
  return Intl.DateTimeFormat().resolvedOptions().locale;
}
