import { alignCommand } from './align';
import type { Command } from './Command';
import { importCommand } from './import';
import { removeCommand } from './remove';

export const mediaCommands: Record<string, Command> = {
  import: importCommand,
  align: alignCommand,
  remove: removeCommand,
};
