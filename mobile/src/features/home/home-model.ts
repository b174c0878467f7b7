import { roster, shortName } from '@cleatbook/domain/athletes/roster';
import { type HomeContext, type HomeRow, type HomeRowSource, URGENCY } from './home-row';

export interface VisibleRow extends HomeRow {
  /** Absent for a row about the family, or about the only athlete that Home shows. */
  athleteName?: string;
}

export interface HomeModel {
  rows: VisibleRow[];
  /** A source threw, so its rows are missing. */
  isIncomplete: boolean;
}

/** The row that the user tapped, as it was then. */
export type RowSelection = Pick<HomeRow, 'id' | 'urgency'>;

/** Makes `source` cover every athlete, also on an athlete's own Home, where work begun for a sibling must not get lost. */
export function includeSiblings(source: HomeRowSource): HomeRowSource {
  return (context) =>
    source({ ...context, athletes: roster(context.recordSet) }).map((row) => ({ ...row, isFamilyWide: true }));
}

export function buildHomeModel(sources: readonly HomeRowSource[], context: HomeContext): HomeModel {
  const { athletes, recordSet } = context;
  const rowsById = new Map<string, HomeRow>();
  let isIncomplete = false;
  for (const getRows of sources) {
    try {
      for (const row of getRows(context)) rowsById.set(row.id, row);
    } catch {
      isIncomplete = true;
    }
  }
  const rows = [...rowsById.values()].flatMap((row): VisibleRow[] => {
    const isAthleteShown = athletes.some(({ id }) => id === row.athleteId);
    if (!row.athleteId || (isAthleteShown && athletes.length === 1)) return [row];
    return isAthleteShown || row.isFamilyWide ? [{ ...row, athleteName: shortName(recordSet, row.athleteId) }] : [];
  });
  const isOptional = ({ urgency }: HomeRow): boolean => urgency === URGENCY.optional;
  return { rows: [...rows.filter((row) => !isOptional(row)), ...rows.filter(isOptional)], isIncomplete };
}

/**
 * Returns `rows` without those that exceed `maxRowCount`, omitting from the end the rows that follow the first of their
 * `collapseGroup`. A single row is never omitted, since the "more" row would take its position.
 */
export function collapseRows(rows: readonly VisibleRow[], maxRowCount: number): readonly VisibleRow[] {
  const excessCount = Math.max(0, rows.length - maxRowCount);
  const omittedRows = rows
    .filter((row) => row.collapseGroup && row !== rows.find(({ collapseGroup }) => collapseGroup === row.collapseGroup))
    .reverse()
    .slice(0, excessCount);
  return omittedRows.length > 1 ? rows.filter((row) => !omittedRows.includes(row)) : rows;
}

/** Returns the tapped row until it is gone or its urgency changes, as when it is logged. Then the most urgent row. */
export function getSelectedRow(rows: readonly VisibleRow[], selection?: RowSelection): VisibleRow | undefined {
  const maxUrgency = Math.max(...rows.map(({ urgency }) => urgency));
  return (
    rows.find(({ id, urgency }) => id === selection?.id && urgency === selection.urgency) ??
    rows.find(({ urgency }) => urgency === maxUrgency)
  );
}
