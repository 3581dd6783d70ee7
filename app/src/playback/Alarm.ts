/** Rings once, at a time on the wall clock. */
export class Alarm {
  private at: number | null = null;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly ring: () => void) {}

  /** Null switches it off. */
  setFor(at: number | null): void {
    clearTimeout(this.timer);
    this.at = at;
    if (at === null) return;
    this.timer = setTimeout(() => this.check() || this.setFor(at), at - Date.now());
  }

  /** Rings once a condition has held for this long without a break. */
  ringIfLasting(holds: boolean, forMs: number): void {
    if (holds !== (this.at !== null)) this.setFor(holds ? Date.now() + forMs : null);
  }

  /** Rings now if the time has come, for callers who cannot rely on timers. */
  check(): boolean {
    if (this.at === null || Date.now() < this.at) return false;
    this.setFor(null);
    this.ring();
    return true;
  }
}
