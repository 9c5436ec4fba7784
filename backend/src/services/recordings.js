import { Op } from 'sequelize';
import { LIMITS, describeSize } from '../limits.js';
import { withAccountLocked } from '../models.js';
import { Refusal, invalid, notFound } from '../refusals.js';

async function* measured(chunks, checkSize) {
  let size = 0;
  for await (const chunk of chunks) {
    size += chunk.length;
    checkSize(size);
    yield chunk;
  }
}

/** A `key` is `{accountId, id}`, so an id means nothing outside its account. */
export function createRecordings(database, media, quotaBytes) {
  const { Recording } = database.models;

  const sizeOfOthers = async ({ accountId, id }, transaction) =>
    (await Recording.sum('size', { where: { accountId, id: { [Op.ne]: id } }, transaction })) ?? 0;

  function checkRoom(size, usedBytes) {
    if (size > LIMITS.recordingUploadBytes) {
      const limit = describeSize(LIMITS.recordingUploadBytes);
      throw new Refusal(413, 'recordingTooLarge', `The recording is larger than ${limit}`);
    }
    if (usedBytes + size > quotaBytes) {
      const limit = describeSize(quotaBytes);
      throw new Refusal(413, 'quotaFull', `The recording does not fit the quota of ${limit}`);
    }
  }

  return {
    async list(accountId) {
      const recordings = await Recording.findAll({
        attributes: ['id', 'size', 'uploadedAt'],
        where: { accountId },
        order: ['uploadedAt'],
        raw: true,
      });
      const usedBytes = recordings.reduce((sum, { size }) => sum + size, 0);
      return { recordings, usedBytes, quotaBytes };
    },

    async store(key, chunks, declaredSize) {
      const usedBytes = await sizeOfOthers(key);
      checkRoom(declaredSize, usedBytes);
      const checkedChunks = measured(chunks, (size) => checkRoom(size, usedBytes));
      return media.receive(checkedChunks, (size, keepAs) => {
        if (!size) throw invalid('The recording', 'is empty');
        return withAccountLocked(database, key.accountId, async (_account, transaction) => {
          // Another upload may have taken the room meanwhile.
          checkRoom(size, await sizeOfOthers(key, transaction));
          await Recording.upsert({ ...key, size, uploadedAt: new Date() }, { transaction });
          await keepAs(key);
          return { id: key.id, size };
        });
      });
    },

    async open(key) {
      if (!(await Recording.count({ where: key }))) throw notFound('recording');
      return media.open(key).catch((error) => {
        throw error.code === 'ENOENT' ? notFound('recording') : error;
      });
    },

    remove: (key) =>
      withAccountLocked(database, key.accountId, async (_account, transaction) => {
        if (!(await Recording.destroy({ where: key, transaction }))) throw notFound('recording');
        await media.remove(key);
      }),
  };
}
