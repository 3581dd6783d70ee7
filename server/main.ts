// The `quran-audio` command. Bare, it serves.
import { accessSync, constants, mkdirSync } from 'node:fs';
import type { Command } from './cli/Command';
import { mediaCommands } from './cli/mediaCommands';
import { isSystemError, OperatorError } from './OperatorError';
import { readSettings } from './settings';

/** The server's own libraries take half a second to load, which a media command does not wait for. */
async function allCommands(): Promise<Record<string, Command>> {
  const { serveCommand } = await import('./cli/serve');
  const { communityCommands } = await import('./cli/communityCommands');
  return { serve: serveCommand, ...mediaCommands, ...communityCommands };
}

function help(commands: Record<string, Command>): string {
  const lines = Object.entries(commands).map(
    ([name, { usage, summary }]) => `  ${`quran-audio ${name} ${usage}`.trim()}\n      ${summary}`,
  );
  return [
    'Commands:',
    ...lines,
    'Settings: PORT, HOST, DATA_DIR, DATABASE_URL, MEDIA_LIBRARY, TRUST_PROXY',
  ].join('\n');
}

function prepareDataDir(dataDir: string): void {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    accessSync(dataDir, constants.W_OK);
  } catch (error) {
    if (!isSystemError(error)) throw error;
    throw new OperatorError(
      `DATA_DIR must be a writable folder, and ${dataDir} is not (${error.code}).`,
    );
  }
}

async function main([name = 'serve', ...args]: string[]): Promise<void> {
  if (name === 'help' || [name, ...args].some((arg) => arg === '--help' || arg === '-h')) {
    return console.log(help(await allCommands()));
  }
  const commands = Object.hasOwn(mediaCommands, name) ? mediaCommands : await allCommands();
  const command = Object.hasOwn(commands, name) ? commands[name] : undefined;
  if (!command) {
    throw new OperatorError(
      `No such command: ${name}. Try ${Object.keys(commands).join(', ')} or help.`,
    );
  }
  const settings = readSettings();
  prepareDataDir(settings.dataDir);
  await command.run(args, settings);
}

const isBadArgument = (error: unknown): error is Error =>
  error instanceof Error && 'code' in error && String(error.code).startsWith('ERR_PARSE_ARGS');

try {
  await main(process.argv.slice(2));
} catch (error) {
  const expected = error instanceof OperatorError || isSystemError(error) || isBadArgument(error);
  console.error(expected ? error.message : error);
  process.exit(1);
}
