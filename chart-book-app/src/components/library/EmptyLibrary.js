import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Library from 'lucide-react-native/icons/library';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/look.js';
import ActionCard from '../common/ActionCard.js';
import EmptyState from '../common/EmptyState.js';

const ACTIONS = [
  { screen: 'Editor', icon: Plus, color: colors.violetText },
  { screen: 'Import', icon: Download, color: colors.teal },
  { screen: 'Exercises', icon: Dumbbell, color: colors.gold },
];

export default function EmptyLibrary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Library}
      title={t('library.empty.title')}
      message={t('library.empty.message')}
    >
      {ACTIONS.map(({ screen, ...iconProps }) => (
        <ActionCard
          key={screen}
          label={t(`library.start.${screen}.label`)}
          detail={t(`library.start.${screen}.detail`)}
          onPress={() => navigation.navigate(screen)}
          {...iconProps}
        />
      ))}
    </EmptyState>
  );
}
