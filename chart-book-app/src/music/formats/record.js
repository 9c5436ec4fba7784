export const writeRecord = (song) => JSON.stringify(song);

export const readRecord = (record) => ({ song: JSON.parse(record) });

export const readRecordHeader = (record) => readRecord(record).song;
