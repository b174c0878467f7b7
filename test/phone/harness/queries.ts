// Testing Library's role queries test every ancestor and sibling of each match. These walk the tree once, and skip
// whatever a screen reader would skip, such as the screens below the current one.
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { ReactTestInstance as Element } from 'react-test-renderer';

/** A string matches the whole name, in any letter case. */
export type Name = string | RegExp;

export interface QueryOptions {
  role?: string;
  /** Selects one of several matches. -1 is the last. */
  index?: number;
}

interface VisibleNode {
  element: Element;
  props: Record<string, any>;
  text: string;
}

function isHidden(props: VisibleNode['props']) {
  return (
    props['aria-hidden'] ||
    props.accessibilityElementsHidden ||
    props.importantForAccessibility === 'no-hide-descendants' ||
    StyleSheet.flatten(props.style)?.display === 'none'
  );
}

function listHostChildren(element: Element): (Element | string)[] {
  return element.children.flatMap((child) =>
    typeof child === 'string' || typeof child.type === 'string' ? child : listHostChildren(child),
  );
}

function isModal(child: Element | string) {
  if (typeof child === 'string') return false;
  const { props, type } = child;
  return type === 'Modal' || props['aria-modal'] || props.accessibilityViewIsModal;
}

/** Appends the visible descendants of `parent` to `nodes`, and returns their text. */
function collectNodes(parent: Element, nodes: VisibleNode[]): string {
  const children = listHostChildren(parent);
  const modal = children.findLast(isModal);
  const texts = (modal ? [modal] : children).map((element) => {
    if (typeof element === 'string') return element;
    const node = { element, props: element.props, text: '' };
    if (isHidden(node.props)) return '';
    nodes.push(node);
    node.text = collectNodes(element, nodes);
    return node.text;
  });
  return texts.filter(Boolean).join(parent.type === 'Text' ? '' : ' ');
}

function listVisibleNodes() {
  const nodes: VisibleNode[] = [];
  collectNodes(screen.UNSAFE_root, nodes);
  return nodes;
}

const normalize = (text: string) => text.replace(/\s+/g, ' ').trim();
const getLabel = ({ props }: VisibleNode): string | undefined => props['aria-label'] ?? props.accessibilityLabel;
const getName = (node: VisibleNode) => normalize(getLabel(node) ?? node.text);
const isText = ({ element }: VisibleNode) => element.type === 'Text';
const isInput = ({ element }: VisibleNode) => element.type === 'TextInput';
const isPressable = (node: VisibleNode) =>
  !isInput(node) && Boolean(node.props.onClick ?? node.props.onPress ?? node.element.type === 'RCTSwitch');
const hasName = (node: VisibleNode) => Boolean(getLabel(node) ?? getRole(node) ?? isPressable(node));

function getRole({ props }: VisibleNode): string | undefined {
  const role = props.role ?? props.accessibilityRole;
  return role === 'header' ? 'heading' : role;
}

function matchesName(actual: string, expected: Name) {
  return typeof expected === 'string'
    ? actual.toLowerCase() === normalize(expected).toLowerCase()
    : expected.test(actual);
}

/** Lists the controls and texts on the screen, one a line. */
export function describeScreen() {
  return listVisibleNodes()
    .filter((node) => hasName(node) || isText(node))
    .map((node) => `  ${getRole(node) ?? node.element.type}: ${getName(node).slice(0, 120)}`)
    .join('\n');
}

function getMatch(isCandidate: (node: VisibleNode) => boolean, name: Name, { role, index }: QueryOptions = {}) {
  const matches = listVisibleNodes().filter(
    (node) => isCandidate(node) && (!role || getRole(node) === role) && matchesName(getName(node), name),
  );
  const match = index === undefined && matches.length > 1 ? undefined : matches.at(index ?? 0);
  if (!match) throw new Error(`${matches.length} elements are named ${name}. The screen has:\n${describeScreen()}`);
  return match.element;
}

/** Returns a control, heading or labelled view, for matchers such as `toBeChecked` and `toHaveDisplayValue`. */
export const getElement = (name: Name, options?: QueryOptions) => getMatch(hasName, name, options);
export const getPressable = (name: Name, options?: QueryOptions) => getMatch(isPressable, name, options);
export const getInput = (name: Name, options?: QueryOptions) => getMatch(isInput, name, options);

/** Whether a text or an accessible name on the screen matches `name`. */
export function isVisible(name: Name) {
  return listVisibleNodes().some(
    (node) =>
      (isText(node) && matchesName(normalize(node.text), name)) || (hasName(node) && matchesName(getName(node), name)),
  );
}

export function expectVisible(...names: Name[]) {
  const missing = names.filter((name) => !isVisible(name));
  if (missing.length > 0) throw new Error(`Not visible: ${missing.join(', ')}. The screen has:\n${describeScreen()}`);
}

export function expectAbsent(...names: Name[]) {
  expect(names.filter(isVisible)).toEqual([]);
}
