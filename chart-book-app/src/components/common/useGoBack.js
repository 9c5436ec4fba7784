import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Leaves this screen once, however often it is called. */
export function useGoBack() {
  const navigation = useNavigation();
  return useCallback(() => navigation.isFocused() && navigation.goBack(), [navigation]);
}
