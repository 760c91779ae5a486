import type { IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { useColors } from '../theme/theme';
import { Glyph } from './Glyph';
import type { Tone } from './Text';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, tone = 'muted' }: Props): ReactElement {
  return <Glyph name={name} size={size} color={useColors()[tone]} aria-hidden />;
}
