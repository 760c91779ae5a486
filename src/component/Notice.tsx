import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Language } from '../store/law/types';
import { RADIUS, SPACE } from '../theme/metrics';
import { themedStyles } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  text: string;
  lang?: Language;
  icon?: IconName;
  /** Something went wrong just now: it is tinted, and a screen reader says it at once. */
  isAlert?: boolean;
  style?: StyleProp<ViewStyle>;
  /** A button, at the end of the line. */
  children?: ReactNode;
}

/** A remark of ours, set apart from the law. */
export function Notice({ text, lang, icon, isAlert, style, children }: Props): ReactElement {
  const styles = useStyles();
  // Phones do not speak an alert by its role. Once only: the text may change with each keystroke.
  const [announcement] = useState(isAlert ? text : null);
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);
  return (
    <View role={isAlert ? 'alert' : 'note'} style={[styles.notice, isAlert && styles.alert, style]}>
      <Icon
        name={icon ?? (isAlert ? 'alert-circle-outline' : 'information-circle-outline')}
        size={16}
        tone={isAlert ? 'accent' : 'muted'}
      />
      <Text variant="small" tone={isAlert ? 'ink' : 'muted'} lang={lang} style={styles.text}>
        {text}
      </Text>
      {children && <View style={styles.buttons}>{children}</View>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS,
    backgroundColor: colors.sunken,
  },
  // Their own padding is the margin.
  buttons: { flexDirection: 'row', marginLeft: -SPACE.sm, marginRight: -SPACE.md },
  alert: { backgroundColor: colors.tint },
  // Where the buttons would leave it less than this, they go under it.
  text: { flexGrow: 1, flexBasis: 160, paddingVertical: SPACE.sm },
}));
