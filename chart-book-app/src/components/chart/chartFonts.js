export const CHART_FONTS = {};
