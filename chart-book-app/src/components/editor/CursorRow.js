import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import { useTranslation } from 'react-i18next';
import {
  moveToNextMeasure,
  moveToNextSlot,
  moveToPreviousChord,
} from '../../music/chart/edit/moves.js';
import { useEditor } from '../../stores/hooks.js';
import PadKey from './PadKey.js';
import PadRow from './PadRow.js';

/** Bottom row of a pad. With `hasCursorKeys`, the cursor keys surround `children`. */
export default function CursorRow({ hasCursorKeys = true, children }) {
  const { t } = useTranslation();
  const applyEdit = useEditor((state) => state.applyEdit);
  if (!hasCursorKeys) return <PadRow>{children}</PadRow>;
  return (
    <PadRow>
      <PadKey
        icon={ArrowLeft}
        label={t('editor.keys.previous')}
        onPress={() => applyEdit(moveToPreviousChord)}
      />
      {children}
      <PadKey
        icon={ArrowRight}
        label={t('editor.keys.next')}
        onPress={() => applyEdit(moveToNextSlot)}
      />
      <PadKey
        icon={ArrowRightToLine}
        label={t('editor.keys.nextBar')}
        onPress={() => applyEdit(moveToNextMeasure)}
      />
    </PadRow>
  );
}
