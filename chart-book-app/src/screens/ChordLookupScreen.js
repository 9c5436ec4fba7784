import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../components/common/Banner.js';
import Page from '../components/common/Page.js';
import PageScroll from '../components/common/PageScroll.js';
import SearchField from '../components/common/SearchField.js';
import TabHeader from '../components/common/TabHeader.js';
import { useScreenShape } from '../components/common/useScreenShape.js';
import ChordAnswer from '../components/lookup/ChordAnswer.js';
import ChordPicker from '../components/lookup/ChordPicker.js';
import { readChord } from '../music/theory/chords.js';

const LONGEST_SYMBOL = 40;

export default function ChordLookupScreen() {
  const { t } = useTranslation();
  const { isWide } = useScreenShape();
  const [picked, setPicked] = useState({ root: 'C', quality: '' });
  const [typed, setTyped] = useState('');
  const symbol = typed.trim();
  const chord = useMemo(() => (symbol ? readChord(symbol) : picked), [symbol, picked]);

  function handlePick(choice) {
    setTyped('');
    setPicked(choice);
  }

  const question = (
    <>
      <SearchField
        label={t('learn.lookup.symbol')}
        placeholder={t('learn.lookup.placeholder')}
        value={typed}
        onChangeText={(text) => setTyped(text.slice(0, LONGEST_SYMBOL))}
      />
      {/* On a phone the answer takes the picker's place, so that it shows above the keyboard. */}
      {(isWide || !symbol) && <ChordPicker chord={chord ?? picked} onChange={handlePick} />}
    </>
  );
  const answer = chord ? (
    <ChordAnswer chord={chord} />
  ) : (
    <Banner isFailure message={t('learn.lookup.unreadable', { symbol })} />
  );

  return (
    <Page wide openBottom>
      <TabHeader title={t('common.tabs.Chords')} subtitle={t('learn.lookup.subtitle')} />
      <View style={styles.panes}>
        <PageScroll style={isWide ? styles.side : styles.main}>
          {question}
          {!isWide && answer}
        </PageScroll>
        {isWide && <PageScroll style={styles.main}>{answer}</PageScroll>}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  side: { width: 350, flexGrow: 0, flexShrink: 0 },
  main: { flex: 1 },
});
