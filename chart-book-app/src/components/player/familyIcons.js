import Drum from 'lucide-react-native/icons/drum';
import Guitar from 'lucide-react-native/icons/guitar';
import GrandPiano from 'lucide-react-native/icons/piano';

export const FAMILY_ICONS = { keys: GrandPiano, guitar: Guitar, bass: Guitar, kit: Drum };
