import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/look.js';
import Sheet from '../common/Sheet.js';
import FailureItem from './FailureItem.js';

const renderFailure = ({ item }) => <FailureItem failure={item} style={styles.item} />;

export default function FailureSheet({ title, failures, onClose }) {
  return (
    <Sheet holdsList title={title} onClose={onClose}>
      <FlashList tabIndex={0} data={failures} renderItem={renderFailure} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: space.md },
});
