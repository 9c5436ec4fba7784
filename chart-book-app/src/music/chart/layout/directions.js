const SECTION_WORDS = { i: 'chart.signs.intro', v: 'chart.signs.verse' };

export const sectionName = (label, t) =>
  Object.hasOwn(SECTION_WORDS, label) ? t(SECTION_WORDS[label]) : label;

/** What a measure tells the player to do as it ends, in the words that are written under it. */
export const directionsOf = ({ fine, end, jump }, t) =>
  [
    fine && t('chart.signs.fine'),
    end && t('chart.signs.end'),
    jump && `${t(`chart.signs.from.${jump.from}`)} ${t(`chart.signs.to.${jump.to}`)}`,
  ].filter(Boolean);
