import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../constants/look.js';
import Row from '../common/Row.js';
import ScaleDiagram from './ScaleDiagram.js';
import { printedNotes, scaleTitle } from './wording.js';

export default function ScaleRow({ scale, chord, instrument, isOpen, onOpen }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.card, isOpen && styles.open]}>
      <Row
        label={scaleTitle(scale, t)}
        detail={printedNotes(scale.notes)}
        aria-expanded={isOpen}
        onPress={onOpen}
      >
        {!isOpen && <ChevronDown color={colors.secondaryText} size={20} />}
      </Row>
      {isOpen && <ScaleDiagram scale={scale} chord={chord} instrument={instrument} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.row,
    backgroundColor: colors.row,
  },
  open: { borderColor: colors.violetText },
});
