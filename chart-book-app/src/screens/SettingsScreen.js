import Hand from 'lucide-react-native/icons/hand';
import Heart from 'lucide-react-native/icons/heart';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Sun from 'lucide-react-native/icons/sun';
import Volume from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import BackupGroup from '../components/backup/BackupGroup.js';
import LegalRows from '../components/backup/LegalRows.js';
import Group from '../components/common/Group.js';
import Page from '../components/common/Page.js';
import PageScroll from '../components/common/PageScroll.js';
import Row from '../components/common/Row.js';
import TabHeader from '../components/common/TabHeader.js';
import Words from '../components/common/Words.js';
import PreferenceChoice from '../components/settings/PreferenceChoice.js';
import PreferenceSwitch from '../components/settings/PreferenceSwitch.js';
import { INSTRUMENT_SHIFTS } from '../music/theory/keys.js';
import { DIAGRAM_INSTRUMENTS } from '../music/theory/shapes.js';
import { usePreferences } from '../stores/hooks.js';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const instrument = usePreferences((state) => state.globalTranspose);
  return (
    <Page openBottom>
      <TabHeader title={t('common.tabs.Settings')} subtitle={t('settings.subtitle')} />
      <PageScroll>
        <Group title={t('settings.groups.instrument')}>
          <PreferenceChoice field="globalTranspose" values={Object.keys(INSTRUMENT_SHIFTS)} />
          <Words look="small">{t(`settings.globalTranspose.notes.${instrument}`)}</Words>
        </Group>
        <Group title={t('settings.groups.charts')}>
          <PreferenceChoice field="chordSpelling" values={['symbols', 'letters']} />
          <PreferenceChoice field="measuresPerRow" values={[2, 3, 4, 6, 8]} />
          <PreferenceSwitch field="paperChart" icon={Sun} />
          <PreferenceSwitch field="hearsEnteredChords" icon={Volume} />
        </Group>
        <Group title={t('settings.groups.diagrams')}>
          <PreferenceChoice field="diagramInstrument" values={DIAGRAM_INSTRUMENTS} />
          <PreferenceSwitch field="leftHanded" icon={Hand} />
        </Group>
        <BackupGroup />
        <Group title={t('common.appName')}>
          <Row
            leadsOn
            icon={Puzzle}
            label={t('settings.addons.label')}
            detail={t('settings.addons.detail')}
            onPress={() => navigation.navigate('Addons')}
          />
          <Row
            leadsOn
            icon={Heart}
            label={t('settings.credits.label')}
            detail={t('settings.credits.detail')}
            onPress={() => navigation.navigate('Credits')}
          />
          <LegalRows />
        </Group>
      </PageScroll>
    </Page>
  );
}
