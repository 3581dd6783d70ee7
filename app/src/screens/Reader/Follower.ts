// Keeps the playing ayah in view, and yields when the listener scrolls away from it.
import type { FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';
import type { Text } from 'react-native';
import type { AyahRef } from '@core/reference';
import type { Step } from '@/playback/plan';
import { store } from '@/store';
import { playback } from '@/store/playback';
import type { Row } from './AyahList';
import {
  isInView,
  isTall,
  scrollTarget,
  shareBefore,
  type Extent,
  type Focus,
} from './scrollTarget';

export interface FollowerHost {
  list: RefObject<FlashListRef<Row> | null>;
  arabic: RefObject<Text | null>;
  surah: number;
  rows: Row[];
  onAway(away: boolean): void;
  onOtherSurah(ref: AyahRef): void;
}

/** Scroll events this soon after a scroll of ours, or after one of its events, are its own. */
const OWN_SCROLL_MS = 400;
/** The list is left alone this long after the listener last moved it. */
const HANDS_OFF_MS = 1200;
/** Further than this many screens, rows are unmeasured and a glide would only blur. */
const FARTHEST_GLIDE = 2;

export class Follower {
  private ownScrollUntil = 0;
  private handsOffUntil = 0;
  private placedStep: Step | null = null;
  private jumping = false;

  constructor(
    private readonly host: FollowerHost,
    private away: boolean,
  ) {}

  /** A finger or a wheel is moving the list. */
  touched(): void {
    this.ownScrollUntil = 0;
    this.handsOffUntil = Date.now() + HANDS_OFF_MS;
  }

  scrolled(): void {
    if (this.jumping || Date.now() < this.ownScrollUntil) return this.expectOwnScroll();
    this.touched();
    this.checkView();
  }

  /** Notes whether the listener can see the recitation, and moves nothing. */
  checkView(): void {
    const { step } = store.getState().nowPlaying;
    const focus = step && this.focusOf(step);
    this.placedStep = step;
    this.setAway(!focus || !isInView(focus, this.view()));
  }

  /** Follows again at once, wherever the list is. */
  resume(animated = true): void {
    this.handsOffUntil = 0;
    this.placedStep = null;
    this.setAway(false);
    this.update(animated);
  }

  update(animated = true): void {
    const { step } = store.getState().nowPlaying;
    if (!step || this.jumping) return;
    if (this.away) return this.checkView();
    if (step.ref.surah !== this.host.surah) return this.host.onOtherSurah(step.ref);
    const focus = this.focusOf(step);
    if (!focus || Date.now() < this.handsOffUntil) return;

    const view = this.view();
    // A row that fits is placed once; after that the listener may nudge it.
    if (step === this.placedStep && !isTall(focus, view) && isInView(focus, view)) return;
    // A glide under way finishes before the voice asks for another.
    if (step === this.placedStep && Date.now() < this.ownScrollUntil) return;
    this.placedStep = step;
    const offset = scrollTarget(focus, view);
    if (offset === null) return;
    this.expectOwnScroll();
    const { row } = focus;
    const gap = Math.max(row.top - view.top, view.top - row.top - row.height);
    if (gap > FARTHEST_GLIDE * view.height) void this.jumpTo(step);
    else this.host.list.current?.scrollToOffset({ offset, animated });
  }

  private async jumpTo(step: Step): Promise<void> {
    this.jumping = true;
    await this.host.list.current?.scrollToIndex({ index: this.indexOf(step), animated: false });
    this.jumping = false;
    this.expectOwnScroll();
  }

  private expectOwnScroll(): void {
    this.ownScrollUntil = Date.now() + OWN_SCROLL_MS;
  }

  private setAway(away: boolean): void {
    if (away !== this.away) this.host.onAway((this.away = away));
  }

  private indexOf({ kind, ref }: Step): number {
    return kind === 'basmala' ? 0 : ref.ayah - (this.host.rows[0] === 'basmala' ? 0 : 1);
  }

  private view(): Extent {
    const list = this.host.list.current;
    return {
      top: list?.getAbsoluteLastScrollOffset() ?? 0,
      height: list?.getWindowSize().height ?? 0,
    };
  }

  private focusOf(step: Step): Focus | null {
    if (step.ref.surah !== this.host.surah) return null;
    const index = this.indexOf(step);
    const layout = this.host.list.current?.getLayout(index);
    const item = this.host.rows[index];
    if (!layout || !item) return null;
    const row = { top: layout.y, height: layout.height };
    if (item === 'basmala') return { row, text: row, spoken: 0 };

    // The row may be too far away to be mounted.
    const arabicHeight = this.host.arabic.current?.getBoundingClientRect().height ?? row.height;
    const { word } = store.getState().nowPlaying;
    const spoken = word ? shareBefore(item.textArabic, word[0]) : playback.progress();
    const text =
      step.kind === 'translation'
        ? { top: row.top + arabicHeight, height: row.height - arabicHeight }
        : { top: row.top, height: arabicHeight };
    return { row, text, spoken };
  }
}
