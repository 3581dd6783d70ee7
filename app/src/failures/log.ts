// The latest problems, kept on this device. Nothing sends them anywhere.
import type { KeyValues } from '@/device/storage/KeyValues';

const KEY = 'log.v1';
const MAX_LINES = 200;
const MAX_LINE_LENGTH = 600;

let unsaved: string[] = [];
let storage: KeyValues | undefined;
let saving = Promise.resolve();

function describe(cause: unknown): string {
  if (cause instanceof Error) return `${cause.name}: ${cause.message} ${cause.stack ?? ''}`;
  // Only the code of anything else: a failure's facts can hold what someone typed.
  return String(Object(cause).code ?? cause ?? '');
}

async function takeLines(): Promise<string[]> {
  const saved = (await storage?.getItem(KEY))?.split('\n') ?? [];
  return [...saved, ...unsaved].slice(-MAX_LINES);
}

function save(): void {
  saving = saving
    .then(async () => {
      if (!storage || unsaved.length === 0) return;
      const lines = await takeLines();
      const taken = new Set(lines);
      await storage.setItem(KEY, lines.join('\n'));
      unsaved = unsaved.filter((line) => !taken.has(line));
    })
    .catch(() => {
      // Storage is full or shut. The lines stay in memory for the next try.
    });
}

/** `doing` says what failed, for a developer: "opening the study database". */
export function logProblem(doing: string, cause?: unknown): void {
  const line = `${new Date().toISOString()} ${doing}: ${describe(cause)}`;
  unsaved = [...unsaved, line.replace(/\s+/g, ' ').slice(0, MAX_LINE_LENGTH)].slice(-MAX_LINES);
  save();
}

/** A catch handler for work that the app can do without. */
export const logged = (doing: string) => (cause: unknown) => logProblem(doing, cause);

export function keepLogIn(deviceStorage: KeyValues): void {
  storage = deviceStorage;
  save();
}

/** Oldest first. */
export const readLog = () => saving.then(takeLines);
