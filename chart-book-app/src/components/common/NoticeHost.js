import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space } from '../../constants/look.js';
import { useNotices } from '../../stores/hooks.js';
import Words from './Words.js';

const SHOWN_MS = 3000;
const FAILURE_SHOWN_MS = 8000;

/** Shows the current notice at the top of the window, where the keyboard cannot cover it. */
export default function NoticeHost() {
  const { t } = useTranslation();
  const id = useId();
  const { top } = useSafeAreaInsets();
  const addHost = useNotices((state) => state.addHost);
  const dismiss = useNotices((state) => state.dismiss);
  const notice = useNotices((state) => (state.hosts.at(-1) === id ? state.notice : null));
  const text = notice && t(notice.textKey, notice.values);

  useEffect(() => addHost(id), [addHost, id]);

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(dismiss, notice.isFailure ? FAILURE_SHOWN_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice, text, dismiss]);

  if (!notice) return null;
  return (
    <View style={[styles.container, { top: top + space.sm }]}>
      <View role="alert" style={[styles.notice, notice.isFailure && styles.failure]}>
        <Words look="strong" color={colors.page}>
          {text}
        </Words>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  notice: {
    maxWidth: 480,
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderRadius: radius.row,
    backgroundColor: colors.text,
    boxShadow: `0 4px 16px ${colors.scrim}`,
  },
  failure: { backgroundColor: colors.dangerText },
});
