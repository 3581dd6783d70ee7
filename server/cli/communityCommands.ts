import { passwordCommand, roleCommand } from '../accounts/commands';
import { policyCommand } from '../community/policyCommand';
import { backupCommand, restoreCommand } from '../database/backup/commands';
import type { Command } from './Command';

export const communityCommands: Record<string, Command> = {
  role: roleCommand,
  password: passwordCommand,
  policy: policyCommand,
  backup: backupCommand,
  restore: restoreCommand,
};
