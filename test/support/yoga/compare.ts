// Runs in the preview's page. It lays the page out again with Yoga, the engine that phones use instead of CSS.
import { Errata, loadYoga, MeasureMode, type Node } from 'yoga-layout/load';
import { applyStyles } from './styles';

// The two engines share spare space a little differently, which can also move one line break.
const MIN_TOLERANCE = 24;
const RELATIVE_TOLERANCE = 0.25;

interface Box {
  element: Element;
  cssSize: DOMRect;
  /** Absent for text, an input or a drawing. */
  children?: Box[];
}

const yogaPromise = loadYoga();

function listBoxes(parent: Element): Box[] {
  return [...parent.children].flatMap((element) => {
    const { display } = getComputedStyle(element);
    if (display === 'contents') return listBoxes(element);
    if (!element.checkVisibility()) return [];
    const children = display.includes('flex') ? listBoxes(element) : undefined;
    return { element, cssSize: element.getBoundingClientRect(), children };
  });
}

function measureText(element: Element, maxWidth: number) {
  const copy = document.body.appendChild(element.cloneNode(true) as HTMLElement);
  copy.style.cssText += `position: fixed; inset: auto; padding: 0; min-width: 0; min-height: 0; height: auto;
    width: max-content; max-width: ${maxWidth + 0.05}px`;
  const { width, height } = copy.getBoundingClientRect();
  copy.remove();
  return { width, height };
}

function createNode(box: Box, createEmptyNode: () => Node): Node {
  const { element, cssSize, children } = box;
  const node = createEmptyNode();
  applyStyles(node, element);
  children?.forEach((child, index) => node.insertChild(createNode(child, createEmptyNode), index));
  if (children) return node;
  const isText = element.matches('[dir]:not(input, textarea)');
  node.setMeasureFunc((width, widthMode) =>
    isText
      ? measureText(element, widthMode === MeasureMode.Undefined ? 10_000 : width)
      : getContentSize(element, cssSize),
  );
  return node;
}

function getContentSize(element: Element, { width, height }: DOMRect) {
  const { paddingTop, paddingBottom } = getComputedStyle(element);
  return { width, height: height - parseFloat(paddingTop) - parseFloat(paddingBottom) };
}

function isDifferent(yogaLength: number, cssLength: number) {
  return Math.abs(yogaLength - cssLength) > Math.max(MIN_TOLERANCE, cssLength * RELATIVE_TOLERANCE);
}

/** Returns the outermost boxes that differ in width, and the innermost that differ in height. */
function listDifferences({ element, cssSize, children = [] }: Box, node: Node): string[] {
  const { width, height } = node.getComputedLayout();
  const formatSize = (...lengths: number[]) => lengths.map(Math.round).join('×');
  const sizes = `${formatSize(cssSize.width, cssSize.height)} in CSS, ${formatSize(width, height)} in Yoga`;
  const difference = `"${element.textContent.slice(0, 40)}" is ${sizes}`;
  if (isDifferent(width, cssSize.width)) return [difference];
  const innerDifferences = children.flatMap((child, index) => listDifferences(child, node.getChild(index)));
  return innerDifferences.length === 0 && isDifferent(height, cssSize.height) ? [difference] : innerDifferences;
}

function addStyleSheet(text: string) {
  return document.head.appendChild(Object.assign(document.createElement('style'), { textContent: text }));
}

async function listYogaDifferences() {
  const Yoga = await yogaPromise;
  const config = Yoga.Config.create();
  // React Native keeps all of Yoga's departures from CSS.
  config.setErrata(Errata.All);
  // Text on a phone has no minimum width, and shrinks only if its style says so. Only Yoga gets the second rule.
  const sheets = [addStyleSheet('* { transform: none !important; transition: none !important; min-width: 0 }')];
  const [root] = listBoxes(document.getElementById('root')!);
  sheets.push(addStyleSheet('* { flex-shrink: 0 }'));
  const node = createNode(root, () => Yoga.Node.create(config));
  node.calculateLayout(innerWidth, innerHeight);
  const differences = listDifferences(root, node);
  node.freeRecursive();
  config.free();
  for (const sheet of sheets) sheet.remove();
  return differences;
}

Object.assign(window, { listYogaDifferences });
