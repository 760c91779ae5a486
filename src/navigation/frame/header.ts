import { useColors } from '../../theme/theme';

interface HeaderOptions {
  headerTintColor: string;
  headerTitleStyle: { color: string };
}

/** What the tabs' headers and the stack's have in common. */
export function useHeaderOptions(): HeaderOptions {
  const colors = useColors();
  return { headerTintColor: colors.accent, headerTitleStyle: { color: colors.ink } };
}
