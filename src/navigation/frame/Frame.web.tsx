import { HeaderHeightContext } from '@react-navigation/elements';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../component/Text';
import { SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';
import { useScreenFocus } from './useScreenFocus.web';

const HEADER_HEIGHT = 64;

interface HeaderProps {
  title: ReactNode;
  isCentred?: boolean;
  start?: ReactNode;
  end?: ReactNode;
}

/** The navigators' own header takes longer to draw than the text under it. */
export function Header({ title, isCentred, start, end }: HeaderProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: top, paddingLeft: left, paddingRight: right }]}>
      {start}
      <View style={[styles.title, !start && styles.first]}>
        {typeof title === 'string' ? (
          <Text
            variant="strong"
            level={1}
            numberOfLines={1}
            style={[styles.words, isCentred && styles.centred]}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {end}
    </View>
  );
}

/** A screen in a browser. While covered, it keeps its layout and is out of everyone's reach. */
export function Frame({
  isCovered,
  children,
}: {
  isCovered: boolean;
  children: ReactNode;
}): ReactElement {
  const focus = useScreenFocus(!isCovered);
  return (
    <div className="screen" inert={isCovered} aria-hidden={isCovered} {...focus}>
      <HeaderHeightContext value={HEADER_HEIGHT}>{children}</HeaderHeightContext>
    </div>
  );
}

const useStyles = themedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    height: HEADER_HEIGHT,
    borderBottomColor: colors.rule,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  title: { flex: 1, paddingHorizontal: SPACE.xs },
  first: { paddingHorizontal: SPACE.lg },
  words: { fontSize: 18 },
  centred: { textAlign: 'center' },
}));
