import { createAccountService } from './server/AccountService.js';
import { createBackupService } from './server/BackupService.js';
import { readServerAddress } from './server/serverAddress.js';

export const createServerServices = ({ takeFiles, transfers }) => ({
  /** Null in a build that has no server of its own. */
  defaultServer: readServerAddress(process.env.EXPO_PUBLIC_API_URL ?? ''),
  accounts: createAccountService(),
  backups: createBackupService(takeFiles, transfers),
});
