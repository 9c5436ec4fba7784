import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/look.js';
import { useEditor, usePreferences, useStartup } from '../../stores/hooks.js';
import SafetyCopyOffer from '../backup/SafetyCopyOffer.js';
import Banner from '../common/Banner.js';
import Button from '../common/Button.js';

/** Startup banners for corrupt storage, a restorable safety copy and an unsaved draft. */
export default function LibraryAlerts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const damagedKeys = useStartup((state) => state.damagedKeys);
  const acknowledged = usePreferences((state) => state.acknowledgedDamage);
  const changePreferences = usePreferences((state) => state.change);
  const draft = useEditor((state) => (state.draft ? null : state.storedDrafts[0]));

  return (
    <>
      {damagedKeys.some((key) => !acknowledged.includes(key)) && (
        <Banner isFailure message={t('library.damaged')} style={styles.alert}>
          <View style={styles.actions}>
            <Button label={t('library.openBackup')} onPress={() => navigation.navigate('Backup')} />
            <Button
              kind="secondary"
              label={t('library.dismiss')}
              onPress={() => changePreferences({ acknowledgedDamage: damagedKeys })}
            />
          </View>
        </Banner>
      )}
      <SafetyCopyOffer style={styles.alert} />
      {draft && (
        <Banner
          message={t(draft.title ? 'library.draft' : 'library.untitledDraft', {
            title: draft.title,
          })}
          style={styles.alert}
        >
          <View style={styles.actions}>
            <Button
              label={t('library.continueDraft')}
              onPress={() => navigation.navigate('Editor', { songId: draft.songId })}
            />
          </View>
        </Banner>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  alert: { marginHorizontal: space.md, marginTop: space.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
