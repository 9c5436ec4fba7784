import Drum from 'lucide-react-native/icons/drum';
import Guitar from 'lucide-react-native/icons/guitar';
import KeyboardMusic from 'lucide-react-native/icons/keyboard-music';
import Music from 'lucide-react-native/icons/music';
import { useTranslation } from 'react-i18next';
import AddonCard from '../components/addons/AddonCard.js';
import ScalesPreview from '../components/addons/ScalesPreview.js';
import ShapesPreview from '../components/addons/ShapesPreview.js';
import StylesPreview from '../components/addons/StylesPreview.js';
import { SHAPE_ADDONS } from '../components/addons/useAddon.js';
import BackHeader from '../components/common/BackHeader.js';
import Page from '../components/common/Page.js';
import PageScroll from '../components/common/PageScroll.js';
import { useGoBack } from '../components/common/useGoBack.js';
import { familyColors } from '../constants/look.js';
import { useNotices } from '../stores/hooks.js';

const PACKS = [
  {
    addonId: 'jazz-styles',
    icon: Drum,
    color: familyColors.kit,
    preview: <StylesPreview addonId="jazz-styles" />,
  },
  {
    addonId: SHAPE_ADDONS.guitar,
    icon: Guitar,
    color: familyColors.guitar,
    preview: <ShapesPreview instrument="guitar" />,
  },
  {
    addonId: SHAPE_ADDONS.piano,
    icon: KeyboardMusic,
    color: familyColors.keys,
    preview: <ShapesPreview instrument="piano" />,
  },
  { addonId: 'scales', icon: Music, color: familyColors.bass, preview: <ScalesPreview /> },
];

/** The pack that the user came for is listed first, and unlocking it leads back. */
export default function AddonsScreen({ route }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const showNotice = useNotices((state) => state.show);
  const wanted = PACKS.filter(({ addonId }) => addonId === route.params?.addonId);

  function handleUnlock(name) {
    showNotice('learn.addons.unlockedPack', { name });
    goBack();
  }

  return (
    <Page>
      <BackHeader title={t('learn.addons.title')} subtitle={t('learn.addons.subtitle')} />
      <PageScroll>
        {[...new Set([...wanted, ...PACKS])].map(({ preview, ...pack }, place) => (
          <AddonCard key={pack.addonId} onUnlock={wanted[place] && handleUnlock} {...pack}>
            {preview}
          </AddonCard>
        ))}
      </PageScroll>
    </Page>
  );
}
