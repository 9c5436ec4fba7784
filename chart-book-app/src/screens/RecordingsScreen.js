import { useFocusEffect } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import BackHeader from '../components/common/BackHeader.js';
import Button from '../components/common/Button.js';
import EmptyState from '../components/common/EmptyState.js';
import Page from '../components/common/Page.js';
import TakeCard from '../components/takes/TakeCard.js';
import { useTakesOf } from '../components/takes/useTakesOf.js';
import { space } from '../constants/look.js';
import { useStores } from '../stores/hooks.js';
import { useOpenSong } from '../stores/useOpenSong.js';

export default function RecordingsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { songId } = route.params;
  const { recoverDrafts, stopListening } = useStores().takes.getState();
  const open = useOpenSong(songId);
  const takes = useTakesOf(songId);

  useFocusEffect(
    useCallback(() => {
      recoverDrafts();
      return stopListening;
    }, [recoverDrafts, stopListening])
  );

  return (
    <Page>
      <BackHeader title={t('takes.title')} subtitle={open?.song.title} />
      {open && takes.length > 0 ? (
        <FlatList
          data={takes}
          renderItem={({ item }) => <TakeCard open={open} take={item} />}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      ) : (
        <EmptyState icon={Mic} title={t('takes.empty.title')} message={t('takes.empty.message')}>
          {open && (
            <Button
              label={t('takes.empty.action')}
              onPress={() => navigation.popTo('Chart', { songId }, { merge: true })}
            />
          )}
        </EmptyState>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, padding: space.md, paddingTop: space.sm },
});
