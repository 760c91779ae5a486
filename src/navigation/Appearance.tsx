import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { interfaceLanguageOf, type Settings } from '../store/settings/settings';
import { DARK, LIGHT } from '../theme/colors';
import { applyHostAppearance } from '../theme/hostAppearance';
import { STRINGS, StringsContext } from '../theme/i18n';
import { ColorsContext, ReadingSizeContext } from '../theme/theme';

/** Fills the theme's contexts from the settings. */
export function Appearance({
  settings,
  children,
}: {
  settings: Settings;
  children: ReactNode;
}): ReactElement {
  const { theme, fontSize } = settings;
  const systemTheme = useColorScheme();
  const isDark = (theme === 'system' ? systemTheme : theme) === 'dark';
  const colors = isDark ? DARK : LIGHT;
  const language = interfaceLanguageOf(settings);

  useLayoutEffect(
    () => applyHostAppearance({ theme, colors, language }),
    [colors, language, theme],
  );

  return (
    <ColorsContext value={colors}>
      <ReadingSizeContext value={fontSize}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <StringsContext value={STRINGS[language]}>{children}</StringsContext>
      </ReadingSizeContext>
    </ColorsContext>
  );
}
