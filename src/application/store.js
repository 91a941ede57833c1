/** State that lives outside React. Listeners hear of real changes only. */
export function createStore(initialState) {
  const listeners = new Set();
  let state = initialState;
  return {
    get: () => state,
    update(patch) {
      if (Object.keys(patch).some(key => patch[key] !== state[key])) {
        state = { ...state, ...patch };
        listeners.forEach(listener => listener(state));
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Tells open screens that stored data has changed. */
export function createChanges() {
  const store = createStore({ count: 0 });
  return {
    announce: () => store.update({ count: store.get().count + 1 }),
    subscribe: store.subscribe,
  };
}
