import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/look.js';
import { styleChange } from '../../music/band/styleChoice.js';
import { styleById } from '../../music/band/styles.js';
import Hero from '../common/Hero.js';
import Row from '../common/Row.js';
import Touchable from '../common/Touchable.js';
import Words from '../common/Words.js';
import StylePicker from './StylePicker.js';

export default function StyleCard({ open: { settings, changeSettings } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isPicking, setPicking] = useState(false);
  const { id, name, genre } = styleById(settings.styleId);
  const locked = settings.lockedStyleId && styleById(settings.lockedStyleId);

  function handleChange(style) {
    changeSettings(styleChange(settings, style));
    setPicking(false);
  }

  return (
    <>
      <Touchable label={t('player.style.change', { name })} onPress={() => setPicking(true)}>
        <Hero style={styles.card}>
          <View style={styles.names}>
            <Words look="small" color={colors.text}>
              {t('player.style.caption', { genre })}
            </Words>
            <Words look="heading">{name}</Words>
          </View>
          <ChevronRight color={colors.text} size={20} />
        </Hero>
      </Touchable>
      {locked && (
        <Row
          leadsOn
          icon={Lock}
          label={t('player.style.unlock', { name: locked.name })}
          detail={t('player.style.standsIn', { name })}
          onPress={() => navigation.navigate('Addons', { addonId: locked.addonId })}
        />
      )}
      {isPicking && (
        <StylePicker value={id} onChange={handleChange} onClose={() => setPicking(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm, paddingRight: 12 },
  names: { flex: 1 },
});
