import { act, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import {
  Align,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  Justify,
  loadYoga,
  MeasureMode,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';

/** Lengths that differ by no more than this many points count as equal. */
export const TOLERANCE = 0.5;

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
  alignContent: Align,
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

function getTextContent(element) {
  return typeof element === 'string'
    ? element
    : (element.children ?? []).map(getTextContent).join('');
}

/** In the text font, Latin characters are half as wide as the font size and others are as wide. */
function measureTextWidth(text: string, fontSize: number) {
  return [...text].reduce((width, character) => width + (character <= '~' ? 0.5 : 1) * fontSize, 0);
}

/** Breaks lines after a Latin word or any other character, and inside a word that fits no line. */
function countLines(text: string, fontSize: number, maxWidth: number) {
  let lineCount = 1;
  let lineWidth = 0;
  for (const word of text.match(/[!-~]+ *|[^]/gu) ?? []) {
    const wordWidth = measureTextWidth(word.trimEnd(), fontSize);
    if (word === '\n' || (lineWidth > 0 && lineWidth + wordWidth > maxWidth)) {
      lineCount += 1;
      lineWidth = 0;
    }
    if (wordWidth > maxWidth) lineCount += Math.ceil(wordWidth / maxWidth) - 1;
    if (word !== '\n') lineWidth += measureTextWidth(word, fontSize);
  }
  return lineCount;
}

function createTextMeasurer(text: string, style, props) {
  const {
    allowFontScaling = true,
    maxFontSizeMultiplier = Infinity,
    numberOfLines = Infinity,
  } = props;
  const fontScale = allowFontScaling
    ? Math.min(Dimensions.get('window').fontScale, maxFontSizeMultiplier)
    : 1;
  const fontSize = style.fontSize * fontScale;
  const fullWidth = Math.max(...text.split('\n').map((line) => measureTextWidth(line, fontSize)));
  return (availableWidth: number, widthMode?: MeasureMode) => {
    const width =
      widthMode === MeasureMode.Undefined ? fullWidth : Math.min(fullWidth, availableWidth);
    const lineCount = countLines(text, fontSize, width + TOLERANCE);
    return { width, height: style.lineHeight * fontScale * Math.min(lineCount, numberOfLines) };
  };
}

async function computeBoxes() {
  const yoga = await loadYoga();
  const config = yoga.Config.create();
  // React Native keeps all of Yoga's differences from standard flexbox.
  config.setErrata(Errata.All);
  config.setPointScaleFactor(0);
  const boxes = [];

  function createNode(element, parent?) {
    const { type, props, children } = element;
    const node = yoga.Node.create(config);
    const style = StyleSheet.flatten([
      BUILT_IN_STYLES[type],
      props.style,
      props.jestAnimatedStyle?.value,
      parent?.props.contentContainerStyle,
    ]);
    const box = { type, props, style, parent, children: [], node, text: getTextContent(element) };
    boxes.push(box);
    parent?.children.push(box);
    applyStyle(node, style);
    if (type === 'Text') {
      box.measureText = createTextMeasurer(box.text, style, props);
      node.setMeasureFunc(box.measureText);
    } else if (type !== 'RNSVGSvgView' && type !== 'TextInput') {
      children?.forEach((child, index) => node.insertChild(createNode(child, box), index));
    }
    return node;
  }

  const root = createNode({ type: 'Window', props: {}, children: [screen.toJSON()].flat() });
  const window = Dimensions.get('window');
  root.calculateLayout(window.width, window.height);
  for (const box of boxes) {
    const { left, top, width, height } = box.node.getComputedLayout();
    const x = left + (box.parent?.rect.x ?? 0);
    const y = top + (box.parent?.rect.y ?? 0);
    box.layout = { x: left, y: top, width, height };
    box.rect = { x, y, width, height };
  }
  root.freeRecursive();
  return boxes;
}

/**
 * Lays out the rendered screens in the current window as a phone does. Returns a box for each host
 * view, parents first, with its `rect` in window coordinates.
 */
export async function computeLayout() {
  const boxes = await computeBoxes();
  // Some views size their content from these events, which takes a second pass.
  await act(async () => {
    for (const { props, layout, children } of boxes) {
      props.onLayout?.({ nativeEvent: { layout } });
      props.onContentSizeChange?.(children[0].layout.width, children[0].layout.height);
    }
  });
  // Animated styles, such as the width of the pager's pages, follow on the next frame.
  await act(() => new Promise(requestAnimationFrame));
  return computeBoxes();
}
