import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Text } from '../Text';

/** Shows an address by its host, and hands it to the user's browser when pressed. */
export function ExternalLink({ url }: { url: string }): ReactElement {
  // In a browser the href makes it a real link, which the keyboard can follow.
  const anchor = { href: url };
  return (
    <Text
      {...anchor}
      role="link"
      variant="small"
      tone="accent"
      style={styles.link}
      onPress={(event) => {
        event.preventDefault();
        void Linking.openURL(url);
      }}
    >
      {url.split('/')[2]}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
