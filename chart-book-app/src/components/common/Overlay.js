import { useIsFocused } from '@react-navigation/native';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { colors } from '../../constants/look.js';
import NoticeHost from './NoticeHost.js';

/** The scrim under a Sheet or a Dialog. It steps aside while another screen is in front. */
export default function Overlay({ label, atBottom, onClose, children }) {
  const isFocused = useIsFocused();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isFocused}
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardAvoidingView behavior="padding" style={[styles.place, atBottom && styles.bottom]}>
          {children}
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
        </KeyboardAvoidingView>
        <NoticeHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  place: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
  outside: { position: 'absolute', inset: 0, zIndex: -1 },
});
