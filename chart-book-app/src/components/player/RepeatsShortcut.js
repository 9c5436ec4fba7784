import Check from 'lucide-react-native/icons/check';
import Repeat from 'lucide-react-native/icons/repeat';
import { colors } from '../../constants/look.js';
import Row from '../common/Row.js';

/** One tap that sets the repeats to what a practice plan needs. It is ticked once they are. */
export default function RepeatsShortcut({ isSet, ...row }) {
  return (
    <Row icon={Repeat} {...row}>
      {isSet && <Check color={colors.teal} size={20} />}
    </Row>
  );
}
