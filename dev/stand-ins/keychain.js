export function createKeychain(world, items, roundTrip) {
  const unlocked =
    work =>
    async (...args) => {
      await roundTrip?.();
      if (world.get().isKeychainLocked) {
        throw new Error(`User interaction is not allowed: ${args.join(', ')}`);
      }
      return work(...args);
    };

  return {
    read: unlocked(name => items.get(name) ?? null),
    write: unlocked((name, value) => items.set(name, value)),
    remove: unlocked(name => items.delete(name)),
  };
}
