// Options that several of the media commands take.
import { inPlainDigits } from '@core/reference';
import { SURAHS } from '@core/surahs';
import { OperatorError } from '../OperatorError';

export const LIST_OPTION = { type: 'string', multiple: true } as const;

export function listOf(option: string, values: string[]): string[] {
  const items = values.flatMap((value) => value.split(/[,،]/)).map((item) => item.trim());
  if (!items.some(Boolean)) throw new OperatorError(`--${option} is empty.`);
  return items.filter(Boolean);
}

/** "1,112-114" */
export function parseSurahs(values: string[]): number[] {
  const ranges = listOf('surahs', values).map((item) => {
    const [, first, last = first] = /^(\d+)(?:\s*[-–]\s*(\d+))?$/.exec(inPlainDigits(item)) ?? [];
    const [from, to] = [Number(first), Number(last)];
    if (from >= 1 && from <= to && to <= SURAHS.length) return { from, to };
    throw new OperatorError(
      `--surahs takes numbers from 1 to 114, such as 1,112-114, not "${item}".`,
    );
  });
  return SURAHS.map(({ number }) => number).filter((number) =>
    ranges.some(({ from, to }) => from <= number && number <= to),
  );
}

/** A command's one argument that is not an option, if it was given. */
export function soleArgument([first, extra]: string[], what: string): string | undefined {
  if (extra === undefined) return first;
  throw new OperatorError(
    `Unexpected "${extra}". Name one ${what}, quote what has spaces, and join lists with commas.`,
  );
}
