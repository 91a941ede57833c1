/** One run of the app. Killing it ends every timer and subscription that it holds. */
export function createProcess(world) {
  const cleanups = new Set();

  function hold(cleanup) {
    const release = () => cleanups.delete(release) && cleanup();
    cleanups.add(release);
    return release;
  }

  return {
    after(delayMs, callback) {
      const timer = setTimeout(() => {
        release();
        callback();
      }, delayMs);
      const release = hold(() => clearTimeout(timer));
      return release;
    },
    every(periodMs, callback) {
      const timer = setInterval(callback, periodMs);
      return hold(() => clearInterval(timer));
    },
    watch(key, listener) {
      let value = world.get()[key];
      return hold(
        world.subscribe(state => {
          if (state[key] !== value) {
            value = state[key];
            listener(value);
          }
        }),
      );
    },
    kill: () => cleanups.forEach(release => release()),
  };
}
