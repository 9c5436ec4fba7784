export const DEV_LOGIN = { email: 'dev@shedbook.test', password: 'woodshed-all-night' };
