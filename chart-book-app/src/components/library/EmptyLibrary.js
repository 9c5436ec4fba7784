import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Library from 'lucide-react-native/icons/library';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/look.js';
import ActionCard from '../common/ActionCard.js';
import EmptyState from '../common/EmptyState.js';
import { useScreenShape } from '../common/useScreenShape.js';

// Below this window height the icon is omitted so that the actions fit without scrolling.
const ICON_MIN_HEIGHT = 640;

const ACTIONS = [
  { screen: 'Editor', icon: Plus, color: colors.violetText },
  { screen: 'Import', icon: Download, color: colors.teal },
  { screen: 'Exercises', icon: Dumbbell, color: colors.gold },
];

export default function EmptyLibrary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height, isShort } = useScreenShape();
  return (
    <EmptyState
      icon={height >= ICON_MIN_HEIGHT ? Library : undefined}
      title={t('library.empty.title')}
      message={t('library.empty.message')}
    >
      {ACTIONS.map(({ screen, ...iconProps }) => (
        <ActionCard
          key={screen}
          label={t(`library.start.${screen}.label`)}
          detail={t(`library.start.${screen}.detail`)}
          onPress={() => navigation.navigate(screen)}
          style={isShort && styles.column}
          {...iconProps}
        />
      ))}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
});
