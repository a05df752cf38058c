import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import {
  Align,
  Edge,
  type Errata,
  FlexDirection,
  Gutter,
  Justify,
  loadYoga,
  MeasureMode,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';

const NUMERIC_STYLE_KEYS = [
  'width',
  'height',
  'minWidth',
  'minHeight',
  'maxWidth',
  'maxHeight',
  'flex',
  'flexGrow',
  'flexShrink',
  'flexBasis',
  'aspectRatio',
];
const ENUM_STYLE_KEYS = {
  flexDirection: FlexDirection,
  flexWrap: Wrap,
  alignItems: Align,
  alignSelf: Align,
  justifyContent: Justify,
  overflow: Overflow,
};
const EDGE_NAMES = ['', 'Top', 'Right', 'Bottom', 'Left', 'Horizontal', 'Vertical'];

/** What these components get from native code or from the JavaScript that Jest mocks. */
const BUILT_IN_STYLES = {
  RCTScrollView: { flexGrow: 1, flexShrink: 1, overflow: 'scroll' },
  KeyboardProvider: { flex: 1 },
};

function toPascalCase(name: string) {
  return name.replace(/(?:^|-)(\w)/g, (_match, letter) => letter.toUpperCase());
}

function applyStyle(node, style) {
  for (const key of NUMERIC_STYLE_KEYS) {
    if (style[key] !== undefined) node[`set${toPascalCase(key)}`](style[key]);
  }
  for (const [key, values] of Object.entries(ENUM_STYLE_KEYS)) {
    if (style[key]) node[`set${toPascalCase(key)}`](values[toPascalCase(style[key])]);
  }
  for (const edgeName of EDGE_NAMES) {
    const edge = Edge[edgeName || 'All'];
    node.setPadding(edge, style[`padding${edgeName}`]);
    node.setMargin(edge, style[`margin${edgeName}`]);
    node.setBorder(edge, style[`border${edgeName}Width`]);
    node.setPosition(edge, style[edgeName.toLowerCase()]);
  }
  node.setGap(Gutter.Row, style.rowGap ?? style.gap);
  node.setGap(Gutter.Column, style.columnGap ?? style.gap);
  if (style.position === 'absolute') node.setPositionType(PositionType.Absolute);
}

/** Assumes Latin text, whose characters are half as wide as the font size. */
function createTextMeasurer(text: string, { fontSize, lineHeight }, maxLineCount = Infinity) {
  const characterWidth = fontSize / 2;
  return (availableWidth: number, widthMode: MeasureMode) => {
    const fullWidth = text.length * characterWidth;
    const width =
      widthMode === MeasureMode.Undefined ? fullWidth : Math.min(fullWidth, availableWidth);
    const lineCount = Math.ceil(fullWidth / Math.max(width, characterWidth));
    return { width, height: lineHeight * Math.min(lineCount, maxLineCount) };
  };
}

/** Yoga adds a child's flex share to its minWidth, while a browser takes the larger of the two. */
function hasUnequalFlexMinimums(style, children) {
  if (style.flexDirection !== 'row' || !children) return false;
  const childStyles = children.map((child) => StyleSheet.flatten([child.props.style]));
  return new Set(childStyles.filter(({ flex }) => flex).map(({ minWidth }) => minWidth)).size > 1;
}

/** Lays out the rendered screens with Yoga. `sizes` lists each text and each named view. */
export async function computeLayout(width: number, height: number, errata: Errata) {
  const yoga = await loadYoga();
  const config = yoga.Config.create();
  config.setErrata(errata);
  const nodes = [];
  let unequalFlexRowCount = 0;

  function createNode({ type, props, children }, containerStyle?) {
    const node = yoga.Node.create(config);
    const style = StyleSheet.flatten([
      BUILT_IN_STYLES[type],
      props.style,
      props.jestAnimatedStyle?.value,
      containerStyle,
    ]);
    applyStyle(node, style);
    if (hasUnequalFlexMinimums(style, children)) unequalFlexRowCount += 1;
    const name = type === 'Text' ? children.join('') : props.accessibilityLabel;
    nodes.push({ name, node });
    if (type === 'Text') {
      node.setMeasureFunc(createTextMeasurer(name, style, props.numberOfLines));
    } else if (type !== 'RNSVGSvgView') {
      children?.forEach((child, index) =>
        node.insertChild(createNode(child, props.contentContainerStyle), index),
      );
    }
    return node;
  }

  const root = createNode({ type: 'Window', props: {}, children: [screen.toJSON()].flat() });
  root.calculateLayout(width, height);
  return {
    sizes: nodes
      .filter(({ name }) => name)
      .map(({ name, node }) => ({
        name,
        width: node.getComputedWidth(),
        height: node.getComputedHeight(),
      })),
    unequalFlexRowCount,
  };
}
