import type { Sql } from '../db/sql';
import type { Language, ReadingLanguage } from '../law/types';
import { deviceLocale } from './deviceLocale';

export const THEMES = ['system', 'light', 'dark'] as const;
export const READING_LANGUAGES = ['zh', 'en', 'both'] as const;
export const INTERFACE_LANGUAGES = ['system', 'zh', 'en'] as const;
export const FONT_SIZES = { min: 12, max: 32, step: 2 } as const;

export interface Settings {
  theme: (typeof THEMES)[number];
  fontSize: number;
  readingLanguage: ReadingLanguage;
  interfaceLanguage: (typeof INTERFACE_LANGUAGES)[number];
}

function deviceLanguage(): Language {
  return /^(zh|yue)\b/i.test(deviceLocale()) ? 'zh' : 'en';
}

export function interfaceLanguageOf({ interfaceLanguage }: Settings): Language {
  return interfaceLanguage === 'system' ? deviceLanguage() : interfaceLanguage;
}

export function defaultSettings(): Settings {
  return {
    theme: 'system',
    fontSize: 18,
    readingLanguage: deviceLanguage() === 'zh' ? 'zh' : 'both',
    interfaceLanguage: 'system',
  };
}

const isOneOf = (values: readonly string[]) => (value: unknown) => values.some((v) => v === value);

const IS_VALID: Record<string, (value: unknown) => boolean> = {
  theme: isOneOf(THEMES),
  fontSize: (size: unknown) =>
    typeof size === 'number' && size >= FONT_SIZES.min && size <= FONT_SIZES.max,
  readingLanguage: isOneOf(READING_LANGUAGES),
  interfaceLanguage: isOneOf(INTERFACE_LANGUAGES),
} satisfies Record<keyof Settings, unknown>;

/** The stored settings that this release understands. Any others stay in the file. */
export async function readSettings(sql: Sql): Promise<Partial<Settings>> {
  const rows = await sql.all<{ key: string; value: string }>('SELECT key, value FROM setting');
  return Object.fromEntries(
    rows
      .map(({ key, value }): [string, unknown] => [key, JSON.parse(value)])
      .filter(([key, value]) => IS_VALID[key]?.(value)),
  );
}

export async function writeSettings(sql: Sql, changes: Partial<Settings>): Promise<void> {
  for (const [key, value] of Object.entries(changes)) {
    await sql.all('REPLACE INTO setting (key, value, updated_at) VALUES (?, ?, ?)', [
      key,
      JSON.stringify(value),
      Date.now(),
    ]);
  }
}
