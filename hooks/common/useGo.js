import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { openRoute } from '../../utils/routes';

export function useGo() {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      to: (name, params) => openRoute(navigation, name, params),
      instead: (name, params) => navigation.replace(name, params),
      backTo: (name) => navigation.popTo(name),
      back: () => navigation.isFocused() && navigation.canGoBack() && navigation.goBack(),
    }),
    [navigation],
  );
}
