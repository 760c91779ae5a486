import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { articleHeading } from '../../../component/law/articleHeading';
import { articleName } from '../../../component/law/articleName';
import { documentName } from '../../../component/law/documentName';
import { Marked } from '../../../component/law/ModelWritten';
import { Text } from '../../../component/Text';
import { Touchable } from '../../../component/controls/Touchable';
import type { Article } from '../../../store/library/articles';
import type { LawDocument } from '../../../store/library/documents';
import { useStrings } from '../../../theme/i18n';
import { GUTTER, SPACE } from '../../../theme/metrics';
import { themedStyles, useReadingSize } from '../../../theme/theme';
import {
  useLikelyReading,
  useOpenReader,
  usePrepareReading,
  type ReaderParams,
} from '../../shared/routes';

// What the rows of the Related panel are made of.

export function usePreviewSize(): number {
  return Math.max(12, useReadingSize() - 3);
}

interface RowProps {
  testID: string;
  opens: ReaderParams;
  children: ReactNode;
}

export function PanelRow({ testID, opens, children }: RowProps): ReactElement {
  const openReader = useOpenReader();
  const prepare = usePrepareReading();
  useLikelyReading(opens.id);
  return (
    <Touchable
      role="link"
      testID={testID}
      style={useStyles().row}
      onPressIn={() => prepare(opens.id)}
      onPress={() => openReader(opens)}
    >
      {children}
    </Touchable>
  );
}

/** An article's document and number, with its heading under them. */
export function ProvisionTitle({
  source,
  article,
}: {
  source: LawDocument;
  article: Article;
}): ReactElement {
  const { language } = useStrings();
  const title = documentName(language, source);
  const name = articleName(language, article);
  const heading = articleHeading(language, article);
  return (
    <View>
      <Text variant="label" lang={title.lang}>
        {title.text}
        <Text variant="label" tone="accent" lang={name.lang}>
          {`  ${name.text.replace(' ', '\u00A0')}`}
        </Text>
      </Text>
      {heading && <Marked variant="small" words={heading} />}
    </View>
  );
}

export function Badge({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="caption" tone="accent" style={useStyles().badge}>
      {children}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    gap: SPACE.xs,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.md,
    borderTopColor: colors.rule,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  badge: {
    alignSelf: 'flex-start',
    backgroundColor: colors.tint,
    borderRadius: SPACE.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
}));
