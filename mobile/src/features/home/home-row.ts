import type { Day } from '@cleatbook/domain/days';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import type { WallTime } from '@cleatbook/domain/schedule/wall-time';
import type { open } from '@/features/app/navigation';
import type { Setting } from '@/store/local-settings';
import type { Session } from '@/store/session';

/** The row with the highest urgency is selected. Of equal ones, the first. */
export const URGENCY = {
  /** Running now, such as a live game. */
  live: 100,
  /** A lost phone can still open the family's data. */
  security: 90,
  /** About to start, such as a game to kick off. */
  imminent: 80,
  /** Has begun today, and can be logged or reviewed. */
  dueToday: 70,
  /** A game later today. */
  gameDay: 65,
  /** Was started and left, such as a draft. */
  unfinished: 60,
  /** Waits from an earlier day. */
  overdue: 50,
  /** An event that it is nearly time to leave for. */
  startsSoon: 45,
  /** A step of the first run. */
  setup: 40,
  /** Could be done at any time. */
  suggested: 30,
  /** Has not begun. */
  upcoming: 20,
  /** Can wait. These rows are listed last. */
  optional: 10,
  /** Needs no action: done, over or canceled. */
  none: 0,
} as const;

/** What a row's actions can do. */
export interface HomeCommands {
  session: Session;
  today: Day;
  open: typeof open;
  /** Runs `change` on the records, and shows `message` with Undo. */
  runUndoable(message: string, change: () => void): void;
  showToast(message: string, action?: { title: string; onPress(): void }): void;
  confirm(question: { title: string; message?: string; action: string }): Promise<boolean>;
  /** Resolves with an athlete's id, at once if there is only one, or with `undefined` if the user cancels. */
  chooseAthlete(title: string): Promise<string | undefined>;
}

/** An error that it throws or rejects with is shown to the user. */
export type HomeHandler = (commands: HomeCommands) => void | Promise<void>;

export interface HomeAction {
  /** The key's label: one or two short words. */
  title: string;
  run: HomeHandler;
}

export interface HomeRow {
  /** A later source's row replaces an earlier row with the same id, at that row's position. */
  id: string;
  /** The model puts this athlete's name before the title, and omits the row if Home does not show the athlete. */
  athleteId?: string;
  /** Keeps the row on a sibling's own Home. */
  isFamilyWide?: boolean;
  urgency: number;
  /** On a full display, only the first row of each group is sure to show. A row without a group always shows. */
  collapseGroup?: 'workout' | 'gameReview' | 'setup';
  title: string;
  /** At the right of the title. */
  value?: string;
  /** Small lines under the title. Empty `facts` are omitted, and so is a line with none. */
  details: readonly { facts: readonly (string | false | null | undefined)[]; value?: string }[];
  isDone?: boolean;
  /** What the large key does while the row is selected. */
  action: HomeAction;
  /** The row also offers `action` while it is not selected, so that it takes one tap. */
  hasShortcut?: boolean;
  /** What the key beside the large key does: it dismisses the row in some way. */
  sideAction?: HomeAction;
  /** What a tap on the selected row does. Defaults to `action.run`. */
  open?: HomeHandler;
}

export interface HomeDraft {
  key: string;
  title: string;
  athleteId?: string;
  open(): void;
  discard(): void;
}

/** All that a row source can read. */
export interface HomeContext {
  recordSet: RecordSet;
  /** The athletes whose rows Home shows. */
  athletes: readonly ActiveRecord<'athlete'>[];
  familyId: string;
  memberId: string;
  isParent: boolean;
  /** False while the first sync is still bringing the family's records. */
  hasSynced: boolean;
  today: Day;
  /** The start of the current minute. */
  now: WallTime;
  drafts: readonly HomeDraft[];
  getSetting<Value>(setting: Setting<Value>): Value;
  /** Formats `HH:MM` as "5:00 PM" or "17:00". */
  formatTime(time: string): string;
  /** Returns "Yesterday", "Tomorrow" or "Sat, Mar 6". */
  formatDay(day: Day): string;
}

/** A pure function. It runs each minute and after each change, so it reads only indexed or date-bounded records. */
export type HomeRowSource = (context: HomeContext) => HomeRow[];
