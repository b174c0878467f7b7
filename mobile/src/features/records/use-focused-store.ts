import { useNavigation } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

/**
 * Like zustand's `useStore`, but a screen that is not focused skips updates and reads the latest state when it regains
 * focus, so the cost of an update does not grow with the number of mounted screens.
 */
export function useFocusedStore<State, Selected>(
  store: { getState(): State; subscribe(listener: () => void): () => void },
  selector: (state: State) => Selected,
): Selected {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscriptions = [
        store.subscribe(() => {
          if (navigation.isFocused()) onChange();
        }),
        navigation.addListener('focus', onChange),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
