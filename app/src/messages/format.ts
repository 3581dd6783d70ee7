// Numbers, sizes and dates in the language of the catalogue.
import prettyBytes from 'pretty-bytes';
import { i18n, t } from '.';
import type { en } from './en';
import { isRightToLeft, shownLanguage } from './language';

const DATE = { year: 'numeric', month: 'short', day: 'numeric' } as const;
const TIME = { hour: 'numeric', minute: '2-digit' } as const;

// i18next keeps its Intl formatters, which are slow to make.
const formatTime = (time: number | string, options: object) =>
  i18n.services.formatter!.format(new Date(time), 'datetime', shownLanguage().locale, options);

export const formatNumber = (value: number) =>
  i18n.services.formatter!.format(value, 'number', shownLanguage().code, {});

export function formatBytes(bytes: number): string {
  const [value, unit] = prettyBytes(bytes).split(' ') as [string, keyof typeof en.common.sizes];
  return t(`common.sizes.${unit}`, { value: Number(value) });
}

export const formatDate = (time: number) => formatTime(time, DATE);

export const formatDateAndTime = (time: number | string) => formatTime(time, { ...DATE, ...TIME });

/** Facts side by side. The marks keep their order when one of them runs the other way. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  const mark = isRightToLeft() ? '\u200f' : '\u200e';
  const details = parts.filter(Boolean).join(mark + t('common.detailSeparator'));
  return details && mark + details;
}
