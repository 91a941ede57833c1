const FIX_EVERY_MS = 1000;

export function createGps(world, process, clock) {
  async function start({ onFix, onDenied }) {
    if (!world.get().isLocationOn) {
      return null;
    }
    const stops = [
      process.every(FIX_EVERY_MS, () => {
        const { fix, isLocationOn, locationPermission } = world.get();
        if (fix && isLocationOn && locationPermission) {
          onFix({ ...fix, atMs: clock.nowMs() });
        }
      }),
      process.watch(
        'locationPermission',
        isGranted => !isGranted && onDenied(),
      ),
    ];
    world.update({ isGpsRunning: true });
    return () => {
      stops.forEach(stop => stop());
      world.update({ isGpsRunning: false });
    };
  }

  return { start };
}
