import ArrowRightFromLine from 'lucide-react-native/icons/arrow-right-from-line';
import ArrowLeftFromLine from 'lucide-react-native/icons/arrow-left-from-line';
import Brackets from 'lucide-react-native/icons/brackets';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { getCursorSlot } from '../../music/chart/edit/draft.js';
import {
  deleteMeasures,
  duplicateSection,
  insertMeasure,
  pasteBars,
} from '../../music/chart/edit/measures.js';
import { selectSection, extendSelection } from '../../music/chart/edit/moves.js';
import { shiftSlot } from '../../music/chart/edit/slots.js';
import { useEditor } from '../../stores/hooks.js';
import CursorRow from './CursorRow.js';
import PadKey from './PadKey.js';
import PadRow from './PadRow.js';

const WIDE = { flex: 1.5 };

export default function BarsPad({ hasCursorKeys }) {
  const { t } = useTranslation();
  const { draft, clipboard, applyEdit, copySelection } = useEditor();
  const { measure, anchor } = draft.cursor;
  const isPastEnd = Math.min(measure, anchor) === draft.song.measures.length;

  const getLabelProps = (name) => ({
    label: t(`editor.bars.${name}`),
    word: t(`editor.bars.${name}`),
  });
  const getActionProps = (name, change, value) => ({
    ...getLabelProps(name),
    onPress: () => applyEdit((current) => change(current, value)),
  });

  return (
    <>
      <PadRow>
        <PadKey icon={ArrowLeftFromLine} {...getActionProps('insertBefore', insertMeasure, 0)} />
        <PadKey icon={ArrowRightFromLine} {...getActionProps('insertAfter', insertMeasure, 1)} />
      </PadRow>
      <PadRow>
        <PadKey
          icon={ChevronsLeft}
          {...getActionProps('selectBack', extendSelection, measure - 1)}
        />
        <PadKey icon={Brackets} {...getActionProps('selectSection', selectSection)} />
        <PadKey
          icon={ChevronsRight}
          {...getActionProps('selectOn', extendSelection, measure + 1)}
        />
      </PadRow>
      <PadRow>
        <PadKey
          icon={Copy}
          disabled={isPastEnd}
          onPress={copySelection}
          {...getLabelProps('copy')}
        />
        <PadKey
          icon={ClipboardPaste}
          disabled={!clipboard.length}
          {...getActionProps('paste', pasteBars, clipboard)}
        />
        <PadKey icon={Trash} disabled={isPastEnd} {...getActionProps('delete', deleteMeasures)} />
      </PadRow>
      <PadRow>
        <PadKey icon={CopyPlus} {...getActionProps('duplicateSection', duplicateSection)} />
      </PadRow>
      <CursorRow hasCursorKeys={hasCursorKeys}>
        <PadKey
          icon={ChevronLeft}
          disabled={!getCursorSlot(draft)}
          style={WIDE}
          {...getActionProps('earlier', shiftSlot, -1)}
        />
        <PadKey
          icon={ChevronRight}
          disabled={!getCursorSlot(draft)}
          style={WIDE}
          {...getActionProps('later', shiftSlot, 1)}
        />
      </CursorRow>
    </>
  );
}
