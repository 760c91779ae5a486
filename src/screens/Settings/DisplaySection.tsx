import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { FontSizeStepper } from '../../component/controls/FontSizeStepper';
import { Segmented } from '../../component/controls/Segmented';
import { Text } from '../../component/Text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { articleId, CODE_ID } from '../../store/law/ids';
import { useArticlesQuery } from '../../store/library/libraryApi';
import { changePreferences } from '../../store/settings/preferences';
import {
  FONT_SIZES,
  INTERFACE_LANGUAGES,
  listLanguageOf,
  READING_LANGUAGES,
  THEMES,
  type Settings,
} from '../../store/settings/settings';
import { selectSettings } from '../../store/settings/settingsSlice';
import { useStrings, worded } from '../../theme/i18n';
import { GUTTER } from '../../theme/metrics';
import { Row, Section } from './rows';

/** A short article, to show the font size on. */
const SAMPLE_ID = articleId(CODE_ID, 4);

/** The room for the longest label, and the least and most for the choice beside it. */
const WIDTHS = { label: { zh: 80, en: 150 }, least: 180, most: 360 };

export function DisplaySection(): ReactElement {
  const { t, language } = useStrings();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const change = (changes: Partial<Settings>): void => void dispatch(changePreferences(changes));
  const article = useArticlesQuery([SAMPLE_ID]).data?.[SAMPLE_ID];
  const sample = article && worded(listLanguageOf(settings), article.textZh, article.textEn);

  // One width for the three, so that they all stand beside their labels or all under them.
  const { width, fontScale } = useWindowDimensions();
  const room = width - 2 * GUTTER - WIDTHS.label[language] * fontScale;
  const choiceWidth =
    room < WIDTHS.least * fontScale ? '100%' : Math.min(room, WIDTHS.most * fontScale);

  const choice = <Key extends 'theme' | 'readingLanguage' | 'interfaceLanguage'>(
    key: Key,
    values: readonly Settings[Key][],
    labelOf: (value: Settings[Key]) => string,
  ): ReactElement => {
    const label = t(`settings.${key as 'theme' | 'readingLanguage' | 'interfaceLanguage'}`);
    return (
      <Row label={label}>
        <Segmented
          {...{ label, values, labelOf }}
          chosen={settings[key]}
          onChoose={(value) => change({ [key]: value })}
          style={{ width: choiceWidth }}
        />
      </Row>
    );
  };

  return (
    <Section isFirst title={t('settings.display')}>
      {choice('theme', THEMES, (value) => t(`settings.themes.${value}`))}
      {choice('interfaceLanguage', INTERFACE_LANGUAGES, (value) =>
        t(`settings.interfaceLanguages.${value}`),
      )}
      {choice('readingLanguage', READING_LANGUAGES, (value) =>
        t(`settings.readingLanguages.${value}`),
      )}
      <Row label={t('settings.fontSize')}>
        <FontSizeStepper
          size={settings.fontSize}
          range={FONT_SIZES}
          onChange={(fontSize) => change({ fontSize })}
        />
      </Row>
      {sample && (
        <Text lang={sample.lang} lawSize={settings.fontSize}>
          {sample.text}
        </Text>
      )}
    </Section>
  );
}
