import type { ComponentProps, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../theme/metrics';
import { Notice } from './Notice';

interface Props extends Omit<ComponentProps<typeof Notice>, 'style'> {
  /** A bar under it has the bottom inset. */
  isRaised?: boolean;
}

/** A notice across the foot of the app. It covers the inset that is left above it, and leaves its own. */
export function Banner({ isRaised, ...notice }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const bottom = isRaised ? 0 : insets.bottom;
  const style = {
    borderRadius: 0,
    marginTop: -bottom,
    paddingBottom: bottom,
    paddingLeft: insets.left + SPACE.md,
    paddingRight: insets.right + SPACE.md,
  };
  return <Notice {...notice} style={style} />;
}
