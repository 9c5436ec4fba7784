export const MIX_GAIN_TABLE = {};
