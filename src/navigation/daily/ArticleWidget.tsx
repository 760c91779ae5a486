import type { ReactElement } from 'react';
import { FlexWidget, TextWidget, type HexColor } from 'react-native-android-widget';
import type { Colors } from '../../theme/colors';

interface Props {
  card: Record<'label' | 'source' | 'title' | 'heading' | 'text' | 'footnote' | 'url', string>;
  /** In density-independent pixels. */
  size: { width: number; height: number };
  fontScale: number;
  colors: Colors;
}

const PADDING = 12;
const GAP = 3;
const MEDIUM_WIDTH = 240;

const TYPE = {
  title: { fontSize: 13, lineHeight: 20, fontWeight: '600' },
  text: { fontSize: 14, lineHeight: 20 },
  remark: { fontSize: 11, lineHeight: 16 },
} as const;

/** An estimate, since nothing can be measured before it is drawn. A Chinese character is one em. */
function widthOf(text: string, type: keyof typeof TYPE): number {
  const narrow = text.replace(/[^ -~]/g, '').length;
  return (text.length - narrow * 0.47) * TYPE[type].fontSize;
}

/** Android's home-screen widget. The library draws it to a picture, so it can use no hook. */
export function ArticleWidget({ card, size, fontScale, colors }: Props): ReactElement {
  // A picture cannot scroll: large type gives way where it would leave no room for the law.
  const scale = Math.min(fontScale, Math.max(1, Math.min(size.width, size.height) / 140));
  const name = `${card.source} ${card.title}`;
  const spare = (size.width - 2 * PADDING) / scale - widthOf(name, 'title');
  const hasLabel = size.width >= MEDIUM_WIDTH && spare > widthOf(card.label, 'remark');
  const remarks = [card.heading, card.footnote].filter(Boolean).length;
  const taken = TYPE.title.lineHeight + remarks * TYPE.remark.lineHeight;
  const room = (size.height - 2 * PADDING - 2 * GAP) / scale - taken;
  const textLines = Math.floor(room / TYPE.text.lineHeight);

  const words = (text: string, type: keyof typeof TYPE, color: string, lines = 1): ReactElement => (
    <TextWidget
      text={text}
      maxLines={lines}
      truncate="END"
      allowFontScaling={false}
      style={{
        ...TYPE[type],
        fontSize: TYPE[type].fontSize * scale,
        lineHeight: TYPE[type].lineHeight * scale,
        color: color as HexColor,
      }}
    />
  );

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: card.url }}
      accessibilityLabel={[card.label, name, card.heading, card.text, card.footnote]
        .filter(Boolean)
        .join('\n')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: PADDING,
        borderRadius: 16,
        backgroundColor: colors.paper as HexColor,
      }}
    >
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
        <FlexWidget style={{ width: 0, flex: 1 }}>
          {words(spare < 0 ? card.source : name, 'title', colors.accent)}
        </FlexWidget>
        {spare < 0 && words(` ${card.title}`, 'title', colors.accent)}
        {hasLabel && words(card.label, 'remark', colors.muted)}
      </FlexWidget>
      {card.heading && words(card.heading, 'remark', colors.muted)}
      <FlexWidget style={{ width: 'match_parent', height: 0, flex: 1, marginVertical: GAP }}>
        {textLines > 0 && words(card.text, 'text', colors.ink, textLines)}
      </FlexWidget>
      {card.footnote && words(card.footnote, 'remark', colors.muted)}
    </FlexWidget>
  );
}
