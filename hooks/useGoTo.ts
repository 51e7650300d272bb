import { useNavigation } from '@react-navigation/native';
import type { NavigationProp } from '@react-navigation/native';

import type { RouteName, Routes } from '@/constants/routes';

export function useGoTo(): { goTo: (route: RouteName) => void; goBack: () => void } {
  const navigation = useNavigation<NavigationProp<Routes>>();
  return {
    goTo: (route) => navigation.navigate(route),
    // A page opened by its address has nothing behind it.
    goBack: () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('History')),
  };
}
