// Numbers, sizes and dates in the language of the catalogue.
import prettyBytes from 'pretty-bytes';
import { i18n, t } from '.';

const DATE = { year: 'numeric', month: 'short', day: 'numeric' } as const;
const TIME = { hour: 'numeric', minute: '2-digit' } as const;

/** i18next keeps its Intl formatters, which are slow to make. */
const format = (value: number | Date, kind: 'number' | 'datetime', options = {}) =>
  i18n.services.formatter!.format(value, kind, t('common.formatLocale'), options);

export const formatNumber = (value: number) => format(value, 'number');

export const formatBytes = (bytes: number) =>
  prettyBytes(bytes, { locale: t('common.formatLocale') }).replace(' ', '\u00a0');

export const formatDate = (time: number) => format(new Date(time), 'datetime', DATE);

export const formatDateAndTime = (time: number | string) =>
  format(new Date(time), 'datetime', { ...DATE, ...TIME });

/** Facts side by side. The marks keep their order when one of them runs the other way. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  const mark = i18n.dir() === 'rtl' ? '\u200f' : '\u200e';
  return mark + parts.filter(Boolean).join(`${mark} · `);
}
