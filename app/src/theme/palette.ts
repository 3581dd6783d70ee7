// Every colour of the app, derived from the one that the listener picked.
import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';

extend([a11y]);

export interface Palette {
  dark: boolean;
  /** Headers. Carries large text and icons only. */
  base: string;
  /** Cards on a sheet, dialog titles and the top of gradients. */
  card: string;
  /** List sheets, dialogs and the tab bar. */
  sheet: string;
  /** Toasts, fields and chosen rows. */
  deep: string;
  /** The foot of gradients and idle tracks. Carries no text. */
  soft: string;
  star: string;
  idleTab: string;
  onIdleTab: string;
  /** Text and icons on base, card, sheet and deep. */
  onColor: string;
  /** A field's hint, on deep. */
  placeholder: string;
  /** The Reader's ground. */
  page: string;
  /** The translation box. */
  note: string;
  /** The card under the playing ayah. */
  lifted: string;
  /** The player. */
  panel: string;
  /** Text on page, note, lifted and panel. */
  ink: string;
  /** Coloured text on those grounds. */
  accent: string;
  /** Icons, outlines and the playing marker on those grounds. */
  control: string;
  /** The word being recited, on lifted. */
  recited: string;
  /** Words outside the phrase being looped, on lifted. */
  aside: string;
  /** An error message: `danger` text on a `dangerGround` chip. */
  danger: string;
  dangerGround: string;
}

const WHITE = '#ffffff';
const TEXT_CONTRAST = 4.5;

function darkenToContrast(color: string, ground: string, contrast: number): string {
  let shade = colord(color);
  while (shade.contrast(ground) < contrast) shade = shade.darken(0.004);
  return shade.toHex();
}

export function createPalette(color: string, dark: boolean): Palette {
  const { h, s, l } = colord(color).toHsl();
  const tint = (saturation: number, lightness: number) =>
    colord({ h, s: Math.min(s, saturation), l: lightness }).toHex();
  const shared = {
    dark,
    onColor: WHITE,
    placeholder: tint(30, 89),
    danger: '#8c1d18',
    dangerGround: '#fde7e5',
  };

  if (dark) {
    return {
      ...shared,
      base: tint(60, 19),
      card: tint(55, 20),
      sheet: tint(55, 13),
      deep: tint(55, 8),
      soft: tint(30, 32),
      star: tint(30, 50),
      idleTab: tint(30, 30),
      onIdleTab: WHITE,
      page: tint(30, 7),
      note: tint(28, 12),
      lifted: tint(35, 17),
      panel: tint(20, 11),
      ink: tint(20, 94),
      accent: tint(70, 72),
      control: tint(60, 60),
      recited: tint(90, 58),
      aside: tint(8, 66),
    };
  }

  const note = tint(21, 82);
  const card = darkenToContrast(tint(100, l * 0.95), WHITE, TEXT_CONTRAST);
  const cardLightness = colord(card).toHsl().l;
  return {
    ...shared,
    base: color,
    card,
    sheet: tint(100, Math.min(l * 0.835, cardLightness * 0.92)),
    deep: tint(100, cardLightness * 0.78),
    soft: tint(33, 47),
    star: tint(27, 62),
    idleTab: tint(33, 64),
    onIdleTab: tint(100, 9),
    page: tint(22, 86.5),
    note,
    lifted: tint(35, 98),
    panel: '#f1f1f1',
    ink: '#000000',
    recited: card,
    aside: tint(5, 43),
    accent: darkenToContrast(tint(100, l * 0.775), note, TEXT_CONTRAST),
    control: darkenToContrast(color, '#f1f1f1', 3),
  };
}
