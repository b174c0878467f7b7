import { createContext, type RefObject, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, type ScrollView, type View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { space } from '@/theme/tokens';

/** Long enough to collect the errors of one validation, and for `MoreFields` to expand before they are measured. */
const BATCH_DELAY_MS = 50;

interface ErrorReporter {
  submitCount: number;
  /** A field calls this when it starts to show an error, and again after each submit. */
  reportError(view: View, message: string): void;
}

/** The default serves a field outside a `FormSheet`. */
export const ErrorReporterContext = createContext<ErrorReporter>({
  submitCount: 0,
  reportError: (_view, message) => AccessibilityInfo.announceForAccessibility(message),
});

interface Options {
  submitCount: number;
  /** The form's first validation message. */
  firstError: string | undefined;
  scrollRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>;
  contentRef: RefObject<View | null>;
}

function measureOffset(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_x, y) => resolve(y)));
}

/**
 * Announces the errors that fields report, and scrolls to the topmost after a submit. `unreportedError` is `firstError`
 * when no mounted field shows an error, so that the form can show it instead.
 */
export function useErrorReporter({ submitCount, firstError, scrollRef, contentRef }: Options): {
  reporter: ErrorReporter;
  unreportedError: string | undefined;
} {
  const pendingErrors = useRef(new Map<View, string>());
  const handledSubmitCount = useRef(0);
  const [unreportedError, setUnreportedError] = useState<string>();

  const scrollToTopmost = async (views: readonly View[]): Promise<void> => {
    const content = contentRef.current;
    if (!content || views.length === 0) return;
    const offsets = await Promise.all(views.map((view) => measureOffset(view, content)));
    scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...offsets) - space.section) });
  };

  const flushErrors = useDebouncedCallback(() => {
    const errors = pendingErrors.current;
    pendingErrors.current = new Map();
    const announcement = errors.size > 0 ? [...errors.values()].join(' ') : firstError;
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
    if (handledSubmitCount.current === submitCount) return;
    handledSubmitCount.current = submitCount;
    setUnreportedError(errors.size > 0 ? undefined : firstError);
    void scrollToTopmost([...errors.keys()]);
  }, BATCH_DELAY_MS);

  const isInvalid = firstError !== undefined;
  useEffect(() => {
    if (isInvalid) flushErrors();
  }, [submitCount, isInvalid, flushErrors]);

  const reportError = (view: View, message: string): void => {
    pendingErrors.current.set(view, message);
    flushErrors();
  };
  return {
    reporter: { submitCount, reportError },
    unreportedError: unreportedError === firstError ? unreportedError : undefined,
  };
}
