import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spokenChord } from '../chart/spokenChord.js';
import Words from '../common/Words.js';
import CardFrame from './CardFrame.js';

/** Replaces the diagram of a chord whose quality cannot be parsed. Takes CardFrame's props. */
export default function UnknownChordCard({ chord, layout, ...frameProps }) {
  const { t } = useTranslation();
  const label = t('learn.strip.unknownChordLabel', { chord: spokenChord(chord, t) });
  return (
    <CardFrame chord={chord} layout={layout} label={label} {...frameProps}>
      <View style={[styles.content, layout.content]}>
        <Words look="small" maxFontSizeMultiplier={1.1} style={styles.message}>
          {t('learn.strip.unknownChord')}
        </Words>
      </View>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  message: { textAlign: 'center' },
});
