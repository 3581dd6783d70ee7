import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { POLICY_NAMES } from '@core/community';
import { NOT_TEXT, tidyLines } from '@core/typedText';
import type { Command } from '../cli/Command';
import { closeAfter, openDatabase } from '../database/openDatabase';
import { transact } from '../database/transactions';
import { OperatorError } from '../OperatorError';
import { setPolicy } from './policies';

const MAX_KILOBYTES = 100;

async function readText(path: string): Promise<string> {
  if ((await stat(path)).size > MAX_KILOBYTES * 1024) {
    throw new OperatorError(`${path} is over ${MAX_KILOBYTES} KB.`);
  }
  const text = tidyLines(await readFile(path, 'utf8'));
  if (NOT_TEXT.test(text) || text.includes('\ufffd')) {
    throw new OperatorError(`${path} is not plain text. Save it as UTF-8.`);
  }
  if (!text) throw new OperatorError(`${path} is empty.`);
  return text;
}

export const policyCommand: Command = {
  usage: 'rules FILE | privacy FILE | contact ADDRESS | NAME --reset',
  summary:
    "Replaces the community's rules or privacy page with plain text, or says how to reach you.",
  async run(args, settings) {
    const options = { reset: { type: 'boolean' } } as const;
    const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
    const [typed, given, ...extra] = positionals.map(tidyLines);
    const name = POLICY_NAMES.find((known) => known === typed?.toLowerCase());
    if (!name || !given === !values.reset || extra.length > 0) {
      throw new OperatorError(`Usage: ${settings.command} policy ${this.usage}`);
    }
    const text =
      given && name !== 'contact'
        ? await readText(resolve(settings.typedIn, given))
        : given || null;
    await closeAfter(await openDatabase(settings), (opened) =>
      transact(opened, (db) => setPolicy(db, name, text)),
    );
    console.log(text ? `Members now see your ${name} text.` : `Your ${name} text is removed.`);
  },
};
