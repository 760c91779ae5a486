import GLYPHS from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import type { ReactElement } from 'react';

interface Props {
  name: keyof typeof GLYPHS;
  size: number;
  color: string;
}

/** The library's component requires all of React Native, which the page would then load and run. */
export function Glyph({ name, size, color }: Props): ReactElement {
  return (
    <span aria-hidden className="icon" style={{ fontSize: size, color }}>
      {String.fromCodePoint(GLYPHS[name])}
    </span>
  );
}
