import { UniqueConstraintError } from 'sequelize';
import { withAccountLocked } from '../models.js';
import { Refusal } from '../refusals.js';
import { digestRecoveryCode, hashPassword, isPasswordRight, newRecoveryCode } from './secrets.js';

const emailTaken = () => new Refusal(409, 'emailTaken', 'That e-mail already has an account');
const wrongSignIn = () => new Refusal(401, 'wrongSignIn', 'The e-mail or password is wrong');
const wrongCode = () => new Refusal(401, 'wrongCode', 'The e-mail or recovery code is wrong');
const wrongPassword = () => new Refusal(403, 'wrongPassword', 'The password is wrong');

async function newSecrets(password) {
  const recoveryCode = newRecoveryCode();
  const passwordHash = await hashPassword(password);
  return { recoveryCode, hashes: { passwordHash, recoveryHash: digestRecoveryCode(recoveryCode) } };
}

// Hashing is slow, so it is done before the lock is taken, and what it rested on is checked again.
export function createAccounts(database, sessions, media) {
  const { Account } = database.models;

  return {
    async signUp({ email, password }) {
      const { recoveryCode, hashes } = await newSecrets(password);
      try {
        return await database.transaction(async (transaction) => {
          const { id } = await Account.create({ email, ...hashes }, { transaction });
          return { token: await sessions.open(id, transaction), recoveryCode };
        });
      } catch (error) {
        throw error instanceof UniqueConstraintError ? emailTaken() : error;
      }
    },

    async signIn({ email, password }) {
      const found = await Account.findOne({ where: { email } });
      if (!(await isPasswordRight(password, found?.passwordHash))) throw wrongSignIn();
      return withAccountLocked(database, found.id, async (account, transaction) => {
        if (account.passwordHash !== found.passwordHash) throw wrongSignIn();
        return { token: await sessions.open(account.id, transaction) };
      });
    },

    /** Sets a new password, signs every device out, and replaces the code that was used. */
    async recover({ email, recoveryCode: usedCode, password }) {
      const recoveryHash = digestRecoveryCode(usedCode);
      const found = await Account.findOne({ where: { email, recoveryHash } });
      if (!found) throw wrongCode();
      const { recoveryCode, hashes } = await newSecrets(password);
      return withAccountLocked(database, found.id, async (account, transaction) => {
        if (account.recoveryHash !== recoveryHash) throw wrongCode();
        await account.update(hashes, { transaction });
        await sessions.closeAll(account.id, transaction);
        return { token: await sessions.open(account.id, transaction), recoveryCode };
      });
    },

    async remove(accountId, password) {
      const found = await Account.findByPk(accountId);
      if (!(await isPasswordRight(password, found?.passwordHash))) throw wrongPassword();
      await withAccountLocked(database, accountId, async (account, transaction) => {
        if (account.passwordHash !== found.passwordHash) throw wrongPassword();
        await account.destroy({ transaction });
        // Before the commit: if this fails, the account is still there to be deleted again.
        await media.removeAll(accountId);
      });
    },
  };
}
