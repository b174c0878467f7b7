import type { VisibleRow } from './home-model';

/** What a row draws. It holds no functions, so that two can be compared by value. */
export interface RowContent {
  id: string;
  titleParts: string[];
  value?: string;
  details: { parts: string[]; value?: string }[];
  isDone: boolean;
  accessibilityLabel: string;
  shortcut?: { title: string; accessibilityLabel: string };
}

/** Returns "Sam: Practice". */
function getRowName({ athleteName, title }: VisibleRow): string {
  return athleteName ? `${athleteName}: ${title}` : title;
}

/** Returns the accessibility label of a key that acts on `row`, as in "Log Sam: Practice". */
export function getActionLabel(actionTitle: string, row: VisibleRow): string {
  return `${actionTitle} ${getRowName(row)}`;
}

export function getRowContent(row: VisibleRow): RowContent {
  const { id, athleteName, title, value, isDone = false, action } = row;
  const details = row.details
    .map((detail) => ({ parts: detail.facts.flatMap((fact) => fact || []), value: detail.value }))
    .filter((detail) => detail.parts.length > 0 || detail.value !== undefined);
  const detailTexts = details.flatMap((detail) => [...detail.parts, detail.value]);
  return {
    id,
    titleParts: athleteName ? [athleteName, title] : [title],
    value,
    details,
    isDone,
    accessibilityLabel: [getRowName(row), value, ...detailTexts].filter(Boolean).join(', '),
    shortcut: row.hasShortcut
      ? { title: action.title, accessibilityLabel: getActionLabel(action.title, row) }
      : undefined,
  };
}
