import { File, Paths } from 'expo-file-system';
import { STAND_IN_ADDRESS, createStandInAccounts } from './accounts.js';
import { createStandInBackups } from './backups.js';

const copyInBrowser = async (blob) => new Blob([await blob.arrayBuffer()]);

async function copyOnPhone(file, name) {
  const copy = new File(Paths.cache, name);
  await file.copy(copy);
  return copy;
}

/** Takes the place of the services that call the backup server. */
export function createStandInServices({ hasAddressBar, newId, takeFiles }) {
  const copyOf = hasAddressBar ? copyInBrowser : (file) => copyOnPhone(file, newId());
  const backups = createStandInBackups(takeFiles, copyOf);
  const accounts = createStandInAccounts(backups.eraseStandInBackup);
  return { accounts, backups, defaultServer: STAND_IN_ADDRESS };
}
