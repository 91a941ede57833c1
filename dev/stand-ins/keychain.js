export function createKeychain(world, items) {
  const unlocked =
    work =>
    async (...args) => {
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
