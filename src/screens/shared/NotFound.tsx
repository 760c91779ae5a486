import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement } from 'react';
import { EmptyState } from '../../component/EmptyState';
import { Page } from '../../component/Page';
import { useStrings } from '../../theme/i18n';

/** For an address that leads nowhere or, given its id, an article that the pack does not hold. */
export function NotFound({ articleId }: { articleId?: string }): ReactElement {
  const { t } = useStrings();
  const navigation = useNavigation();
  useLayoutEffect(() => navigation.setOptions({ title: t('notFound.title') }), [navigation, t]);
  return (
    <Page>
      <EmptyState
        icon="help-circle-outline"
        title={t(articleId ? 'notFound.article' : 'notFound.page')}
        advice={
          articleId ? t('notFound.articleAdvice', { id: articleId }) : t('notFound.pageAdvice')
        }
        action={{
          label: t('common.toLibrary'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Library' }, { pop: true }),
        }}
      />
    </Page>
  );
}
