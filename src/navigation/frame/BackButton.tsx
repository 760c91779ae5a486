import type { ReactElement } from 'react';
import { IconButton } from '../../component/controls/IconButton';
import { useStrings } from '../../theme/i18n';

/** For a header that has no back button from the platform. */
export function BackButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useStrings();
  return (
    <IconButton
      icon="arrow-back"
      size={24}
      tone="accent"
      label={t('common.back')}
      onPress={() => onPress()}
    />
  );
}
