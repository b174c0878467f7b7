import type { RecordSet } from '@cleatbook/domain/records/record-set';
import { buildSearchIndex, type SearchIndex } from '@cleatbook/domain/search/search-index';
import { useEffect, useState } from 'react';
import { runSliced } from '@/store/run-sliced';

interface IndexState {
  /** Undefined until the first build ends. During a later build it is the previous index. */
  index?: SearchIndex;
  /** Of the first build, from 0 to 1. */
  progress: number;
  error?: Error;
}

/** Builds the search index in slices, and again whenever `recordSet` changes. */
export function useSearchIndex(recordSet: RecordSet): Omit<IndexState, 'error'> {
  const [state, setState] = useState<IndexState>({ progress: 0 });
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (progress: number): void => setState((current) => (current.index ? current : { progress }));
    runSliced(buildSearchIndex(recordSet), { signal, onProgress }).then(
      (index) => setState({ index, progress: 1 }),
      (cause: unknown) => {
        if (!signal.aborted) setState({ progress: 0, error: new Error('buildSearchIndex failed.', { cause }) });
      },
    );
    return () => controller.abort();
  }, [recordSet]);
  if (state.error) throw state.error;
  return state;
}
