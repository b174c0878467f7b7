import { Align, FlexDirection, Gutter, Justify, type Node, Overflow, PositionType, Wrap } from 'yoga-layout/load';

/** In the order of Yoga's `Edge`. */
const EDGES = ['left', 'top', 'right', 'bottom'];
const DIRECTIONS = { column: FlexDirection.Column, row: FlexDirection.Row };
const JUSTIFICATIONS = {
  center: Justify.Center,
  'flex-end': Justify.FlexEnd,
  'space-between': Justify.SpaceBetween,
  'space-evenly': Justify.SpaceEvenly,
};
const ALIGNMENTS = {
  'flex-start': Align.FlexStart,
  center: Align.Center,
  'flex-end': Align.FlexEnd,
  stretch: Align.Stretch,
  baseline: Align.Baseline,
};

function parseLength(value: string) {
  if (value.endsWith('%')) return value as `${number}%`;
  return value.endsWith('px') ? parseFloat(value) : undefined;
}

/** Gives `node` the React Native styles from which the CSS of `element` was generated. */
export function applyStyles(node: Node, element: Element) {
  const styles = element.computedStyleMap();
  const getValue = (property: string) => String(styles.get(property));
  const getLength = (property: string) => parseLength(getValue(property));

  if (getValue('flex-basis') === '0%') {
    node.setFlex(Number(getValue('flex-grow')));
  } else {
    node.setFlexGrow(Number(getValue('flex-grow')));
    node.setFlexShrink(Number(getValue('flex-shrink')));
    node.setFlexBasis(getLength('flex-basis') ?? 'auto');
  }
  node.setWidth(getLength('width') ?? 'auto');
  node.setHeight(getLength('height') ?? 'auto');
  // React Native for Web adds a minimum size of 0 to every view, and a maximum width to truncated text.
  node.setMinWidth(getLength('min-width') || undefined);
  node.setMinHeight(getLength('min-height') || undefined);
  node.setMaxWidth(getValue('text-overflow') === 'ellipsis' ? undefined : getLength('max-width'));
  node.setMaxHeight(getLength('max-height'));
  node.setAspectRatio(parseFloat(getValue('aspect-ratio')));
  node.setPositionType(/absolute|fixed/.test(getValue('position')) ? PositionType.Absolute : PositionType.Relative);
  EDGES.forEach((name, edge) => {
    node.setPosition(edge, getLength(name));
    node.setMargin(edge, getLength(`margin-${name}`) ?? 'auto');
    node.setPadding(edge, getLength(`padding-${name}`));
    if (getValue(`border-${name}-style`) !== 'none') node.setBorder(edge, parseFloat(getValue(`border-${name}-width`)));
  });
  node.setFlexDirection(DIRECTIONS[getValue('flex-direction')] ?? FlexDirection.Column);
  node.setFlexWrap(getValue('flex-wrap') === 'wrap' ? Wrap.Wrap : Wrap.NoWrap);
  node.setJustifyContent(JUSTIFICATIONS[getValue('justify-content')] ?? Justify.FlexStart);
  node.setAlignItems(ALIGNMENTS[getValue('align-items')] ?? Align.Stretch);
  node.setAlignContent(ALIGNMENTS[getValue('align-content')] ?? Align.FlexStart);
  node.setAlignSelf(ALIGNMENTS[getValue('align-self')] ?? Align.Auto);
  node.setGap(Gutter.Column, getLength('column-gap'));
  node.setGap(Gutter.Row, getLength('row-gap'));
  node.setOverflow(/auto|scroll/.test(getValue('overflow')) ? Overflow.Scroll : Overflow.Visible);
}
