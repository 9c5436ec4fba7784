import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../constants/look.js';

/** The scrolling body of a Page, with its margins and the gap between its parts. */
export default function PageScroll(props) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, padding: space.md, paddingBottom: space.lg },
});
