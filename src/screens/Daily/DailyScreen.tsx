import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useDailyArticle } from '../../store/daily/dailyApi';
import { NotFound } from '../shared/NotFound';

/** One address for every day, as a calendar needs. It gives its place to the Reader. */
export function DailyScreen(): ReactElement | null {
  const navigation = useNavigation();
  const article = useDailyArticle();
  const id = article?.id;
  useEffect(() => {
    if (id) navigation.dispatch(StackActions.replace('Reader', { id }));
  }, [id, navigation]);
  return article === null ? <NotFound /> : null;
}
