const px = (value) => (typeof value === 'number' ? `${value}px` : undefined);
const sides = (box) => box && [box.top, box.right, box.bottom, box.left].map(px).join(' ');
const length = (value) => ({ match_parent: '100%', wrap_content: undefined })[value] ?? px(value);
/** Android writes a colour's alpha first. */
const color = (hex) => (hex?.length === 9 ? `#${hex.slice(3)}${hex.slice(1, 3)}` : hex);
const CENTRED_VERTICALLY = 16;

/** Draws what react-native-android-widget sends to Android as HTML: LinearLayout as a flex box. */
export function widgetHtml({ type, props, children = [] }) {
  const style = {
    'box-sizing': 'border-box',
    overflow: 'hidden',
    flex: props.weight ? `${props.weight} 0 0` : 'none',
    width: length(props.width),
    'max-width': '100%',
    height: length(props.height),
    padding: sides(props.padding),
    margin: sides(props.margin),
    background: color(props.backgroundColor),
    'border-radius': px(props.borderRadius?.topLeft),
    ...(type === 'TextWidget'
      ? {
          display: '-webkit-box',
          '-webkit-box-orient': 'vertical',
          'white-space': 'pre-wrap',
          '-webkit-line-clamp': props.maxLines,
          color: color(props.color),
          font: `${props.fontWeight ?? 400} ${px(props.fontSize)}/${px(props.lineHeight)} Roboto, Liberation Sans, Noto Sans CJK SC`,
        }
      : {
          display: 'flex',
          'flex-direction': props.orientation === 'HORIZONTAL' ? 'row' : 'column',
          'align-items': (props.gravity & 112) === CENTRED_VERTICALLY ? 'center' : 'flex-start',
        }),
  };
  const css = Object.entries(style).flatMap(([name, value]) => (value ? `${name}:${value}` : []));
  return `<div style="${css.join(';')}">${props.text ?? children.map(widgetHtml).join('')}</div>`;
}
