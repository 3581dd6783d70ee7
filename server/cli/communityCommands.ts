import { passwordCommand, roleCommand } from '../accounts/commands';
import type { Command } from './Command';

export const communityCommands: Record<string, Command> = {
  role: roleCommand,
  password: passwordCommand,
};
