import type { Command } from './Command';
import { importCommand } from './import';

export const mediaCommands: Record<string, Command> = { import: importCommand };
