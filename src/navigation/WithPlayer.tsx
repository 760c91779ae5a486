import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Listening } from '../screens/Listening/Listening';
import { placeParams, type ReaderParams } from '../screens/shared/routes';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { documentIdOf } from '../store/law/ids';
import { player, selectIsPlayerOpen, type Spoken } from '../store/player/playerSlice';

interface Props {
  navigation: Pick<
    NavigationContainerRef<ReactNavigation.RootParamList>,
    'getCurrentRoute' | 'dispatch'
  >;
  /** Stacked upwards from the bar. */
  children: ReactNode;
}

/** Puts the player's bar under every screen, where it takes the bottom inset from them. */
export function WithPlayer({ navigation, children }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const isOpen = useAppSelector(selectIsPlayerOpen);
  const insets = useSafeAreaInsets();
  const isInset = isOpen && insets.bottom > 0;
  const remaining = useMemo(() => (isInset ? { ...insets, bottom: 0 } : insets), [insets, isInset]);

  const show = (spoken: Spoken): void => {
    const route = navigation.getCurrentRoute();
    const shown = route?.name === 'Reader' && documentIdOf((route.params as ReaderParams).id);
    if (shown === documentIdOf(spoken.articleId)) dispatch(player.summoned());
    else navigation.dispatch(StackActions.push('Reader', placeParams(spoken)));
  };
  return (
    <View style={styles.upwards}>
      {isOpen && (
        <View>
          <Listening onShow={show} />
        </View>
      )}
      <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

// Reversed, so that a keyboard or screen reader meets the bar before the Reader's endless text.
const styles = StyleSheet.create({ upwards: { flex: 1, flexDirection: 'column-reverse' } });
