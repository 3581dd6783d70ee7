// Keeps the recitation in view, and yields to the listener's own scrolling.
import type { AyahRef } from '@core/reference';
import type { Step } from '@/playback/plan';
import { isInView, isTall, scrollTarget } from './scrollTarget';
import type { Viewport, Voice } from './Viewport';

export interface FollowerHost {
  voice(): Voice | null;
  /** Sound is wanted, or has met a problem: playback is not simply lying paused. */
  isUnderWay(): boolean;
  /** The surah that the Reader has been told to show, which its viewport may not show yet. */
  openSurah(): number;
  open(ref: AyahRef): void;
  onAway(away: boolean): void;
}

type Hold = 'touch' | 'drag';
/** `scrolled` is the listener's own scrolling. */
type FollowerEvent = 'attached' | 'scrolled';

/** Scroll events this soon after a scroll of ours, or after one of its events, are its own. */
const OWN_SCROLL_MS = 400;
/** A wheel or a fling is over when the list has stood still for this long. */
const HANDS_OFF_MS = 1200;
/** Further than this many screens, rows are unmeasured and a glide would only blur. */
const FARTHEST_GLIDE = 2;

export class Follower {
  private viewport: Viewport | null = null;
  private readonly holds = new Set<Hold>();
  private readonly listeners = { attached: new Set<() => void>(), scrolled: new Set<() => void>() };
  private ownScrollUntil = 0;
  private handsOffUntil = 0;
  private placedStep: Step | null = null;
  /** The listener put the list here, so it stays for as long as the voice can be seen. */
  private resting = false;
  private jumping = false;
  private crossing = false;
  private away = false;

  constructor(private readonly host: FollowerHost) {}

  /** Call once a layout has been laid out. Gives the function that lets go of it. */
  attach(viewport: Viewport): () => void {
    this.viewport = viewport;
    this.holds.clear();
    this.handsOffUntil = 0;
    this.placedStep = null;
    this.resting = false;
    this.expectOwnScroll();
    this.tell('attached');
    return () => void (this.viewport === viewport && (this.viewport = null));
  }

  on(event: FollowerEvent, listener: () => void): () => void {
    this.listeners[event].add(listener);
    return () => void this.listeners[event].delete(listener);
  }

  topAyah(): AyahRef | null {
    return this.viewport && { surah: this.viewport.surah, ayah: this.viewport.topAyah() };
  }

  /** A phone ends a touch when the list takes it over as a drag, so the two are counted apart. */
  hold(hold: Hold): void {
    this.holds.add(hold);
  }

  release(hold: Hold): void {
    this.holds.delete(hold);
  }

  /** A finger, a wheel or a key is moving the list. */
  pushed(): void {
    this.ownScrollUntil = 0;
    this.handsOffUntil = Date.now() + HANDS_OFF_MS;
  }

  scrolled(): void {
    if (this.jumping || Date.now() < this.ownScrollUntil) return this.expectOwnScroll();
    this.pushed();
    this.checkView();
    this.tell('scrolled');
  }

  /** Notes whether the listener can see the recitation, and moves nothing. */
  checkView(): void {
    if (!this.viewport) return;
    const voice = this.host.voice();
    const focus = voice && this.focusOf(voice);
    this.resting = true;
    this.setAway(!focus || !isInView(focus, this.viewport.visible()));
  }

  /** Follows again at once, wherever the list is and whichever surah is open. */
  resume(): void {
    this.handsOffUntil = 0;
    this.holds.clear();
    this.placedStep = null;
    this.resting = false;
    this.setAway(false);
    const step = this.host.voice()?.step;
    if (step && step.ref.surah !== this.host.openSurah()) this.cross(step.ref);
    else this.update();
  }

  /** The Reader has been opened at another place. */
  reopen(away: boolean): void {
    // Playback may have moved on since it was followed into this surah.
    this.setAway(away && !this.crossing);
    this.crossing = false;
  }

  update(animated = true): void {
    const voice = this.host.voice();
    if (!voice || this.jumping) return;
    if (this.away) return this.checkView();
    if (this.holds.size > 0 || Date.now() < this.handsOffUntil) return;
    const { step } = voice;
    if (step.ref.surah !== this.host.openSurah()) {
      return this.host.isUnderWay() ? this.cross(step.ref) : this.setAway(true);
    }

    const focus = this.focusOf(voice);
    if (!focus) return;
    const view = this.viewport!.visible();
    const placed = step === this.placedStep;
    if ((this.resting || (placed && !isTall(focus, view))) && isInView(focus, view)) return;
    // A glide under way finishes before the voice asks for another.
    if (placed && Date.now() < this.ownScrollUntil) return;
    this.placedStep = step;
    this.resting = false;
    const top = scrollTarget(focus, view);
    if (top === null) return;
    this.expectOwnScroll();
    const { row } = focus;
    const gap = Math.max(row.top - view.top, view.top - row.top - row.height);
    if (gap > FARTHEST_GLIDE * view.height) void this.jumpTo(step);
    else this.viewport!.scrollTo(top, animated);
  }

  private cross(ref: AyahRef): void {
    this.crossing = true;
    this.host.open(ref);
  }

  private async jumpTo(step: Step): Promise<void> {
    this.jumping = true;
    await this.viewport!.jumpTo(step);
    this.jumping = false;
    this.expectOwnScroll();
    // Only now is it known where in the ayah the word lies.
    const voice = this.host.voice();
    const focus = voice && this.holds.size === 0 && this.focusOf(voice);
    const top = focus ? scrollTarget(focus, this.viewport!.visible()) : null;
    if (top !== null) this.viewport!.scrollTo(top, false);
  }

  private focusOf(voice: Voice) {
    return voice.step.ref.surah === this.viewport?.surah ? this.viewport.focusOf(voice) : null;
  }

  private tell(event: FollowerEvent): void {
    this.listeners[event].forEach((listener) => listener());
  }

  private expectOwnScroll(): void {
    this.ownScrollUntil = Date.now() + OWN_SCROLL_MS;
  }

  private setAway(away: boolean): void {
    if (away !== this.away) this.host.onAway((this.away = away));
  }
}
