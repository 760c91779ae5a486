import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { fieldRequested } from '../../store/search/searchSlice';

/** Goes to the Search tab, with the cursor in its field. */
export function useOpenSearch(): () => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return useCallback(() => {
    navigation.navigate('Tabs', { screen: 'Search' }, { pop: true });
    dispatch(fieldRequested());
  }, [dispatch, navigation]);
}
