/** A clock that tests move. It stands still unless `ticking`. */
export function createTestClock(start, { ticking = false } = {}) {
  let base;
  let setAt;
  const clock = {
    now: () => new Date(base + (ticking ? Date.now() - setAt : 0)),
    set(instant, shift = 0) {
      [base, setAt] = [new Date(instant).getTime() + shift, Date.now()];
    },
    advance: (milliseconds) => clock.set(clock.now(), milliseconds),
  };
  clock.set(start);
  return clock;
}
