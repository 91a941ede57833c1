export const clock = {
  // The wall clock, because the monotonic one stops while a phone sleeps.
  nowMs: () => Date.now(),
  // A new formatter asks the system; Hermes' Date keeps the zone it started in.
  zone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  after(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  every(periodMs, callback) {
    const timer = setInterval(callback, periodMs);
    return () => clearInterval(timer);
  },
};
