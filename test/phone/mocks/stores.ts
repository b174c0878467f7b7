import { lifecycle } from '../harness/system';

// Flows share one module registry, so a module-level store would otherwise outlive the app's process.
jest.doMock('zustand/vanilla', () => {
  const zustand = jest.requireActual('zustand/vanilla');
  const stores = new Set<WeakRef<any>>();
  let isResetting = false;

  lifecycle.on('kill', () => {
    isResetting = true;
    for (const reference of stores) {
      const store = reference.deref();
      if (store) store.setState(store.getInitialState(), true);
      else stores.delete(reference);
    }
    isResetting = false;
  });

  function createStore(createState?: unknown) {
    if (!createState) return createStore;
    const store = zustand.createStore(createState);
    const { subscribe } = store;
    store.subscribe = (listener: any) => subscribe((...states: unknown[]) => isResetting || listener(...states));
    stores.add(new WeakRef(store));
    return store;
  }

  return { ...zustand, createStore };
});
