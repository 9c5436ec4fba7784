import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/look.js';
import Button from '../common/Button.js';

/** `buttons` are Button props. They share a line, and wrap where it is too short. */
export default function ButtonRow({ buttons, disabled }) {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button key={button.label} disabled={disabled} style={styles.button} {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
