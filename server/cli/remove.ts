import { parseArgs } from 'node:util';
import { removeMedia } from '../media/importer/remove';
import { OperatorError } from '../OperatorError';
import type { Command } from './Command';
import { LIST_OPTION, parseSurahs, soleArgument } from './options';

export const removeCommand: Command = {
  usage: 'ID [--surahs 1,112-114]',
  summary: 'Takes a reciter or a translation off the server, or only the audio of some surahs.',
  async run(args, { dataDir }) {
    const options = { surahs: LIST_OPTION };
    const { values, positionals } = parseArgs({ args, allowPositionals: true, options });
    const id = soleArgument(positionals, 'id');
    if (!id) throw new OperatorError('Name the id of the reciter or translation to remove.');
    const surahs = values.surahs && parseSurahs(values.surahs);
    await removeMedia(id, { dataDir, surahs, report: { say: (line) => console.log(line) } });
  },
};
