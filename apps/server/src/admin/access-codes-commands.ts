import type { Command } from 'commander';
import type { AdminContext } from './admin-context.ts';

export function registerAccessCodesCommands(_program: Command, _context: AdminContext): void {}
