import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useImporting, useServices } from '../../stores/hooks.js';

/** Opens the Import screen for each link or file that another app, or a drop, hands to this one. */
export default function IncomingCharts() {
  const navigation = useNavigation();
  const { incoming } = useServices();
  const loadInput = useImporting((state) => state.loadInput);

  useEffect(
    () =>
      incoming.subscribe((input) => {
        loadInput(input);
        navigation.navigate('Import');
      }),
    [incoming, loadInput, navigation]
  );

  return null;
}
