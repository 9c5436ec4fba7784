import { STYLES_BY_ID } from './styles/catalog.js';

export { STYLES } from './styles/catalog.js';

export const styleById = (id) => STYLES_BY_ID.get(id) ?? STYLES_BY_ID.get('medium-swing');

export const soundsFor = ({ styleId, sounds }) => ({
  ...styleById(styleId).instruments,
  ...sounds?.[styleId],
});
