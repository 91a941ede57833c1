/** The app's timers can be frozen, as in a pocket. They fire late, on thawing. */
export function createClock(world, process) {
  const overdue = new Set();

  process.watch('areTimersFrozen', () =>
    overdue.forEach(fire => {
      overdue.delete(fire);
      fire();
    }),
  );

  const freezable = schedule => (delayMs, callback) => {
    const fire = () => callback();
    const cancel = schedule(delayMs, () =>
      world.get().areTimersFrozen ? overdue.add(fire) : fire(),
    );
    return () => {
      overdue.delete(fire);
      cancel();
    };
  };

  return {
    nowMs: () => Date.now() + world.get().clockErrorMs,
    zone: () => world.get().zone,
    after: freezable(process.after),
    every: freezable(process.every),
  };
}
