import { readCharts } from '../../src/music/formats/readCharts.js';

/** An irealbook:// link to one song whose chart is `chartTokens`. */
export const createPlainLink = (chartTokens) =>
  `irealbook://${encodeURIComponent(`Test=Doe Jane=Medium Swing=C=n=${chartTokens}`)}`;

export const parseForumChart = (chartTokens) =>
  readCharts(createPlainLink(chartTokens)).songs[0].song;
