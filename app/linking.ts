import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';

import { SCREEN_TITLES } from '@/constants/routes';
import type { Routes } from '@/constants/routes';

/**
 * Gives the browser's Back button a history. The screen is in the query, not the path, so a reload
 * works on a static server with no rewrite rule.
 */
export const linking: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState({ routes, index = 0 }) {
    const name = routes[index]?.name ?? 'Now';
    return name === 'Now' ? location.pathname : `${location.pathname}?screen=${name}`;
  },
  getStateFromPath(path) {
    const name = new URLSearchParams(path.split('?')[1]).get('screen') ?? '';
    return { routes: [{ name: Object.hasOwn(SCREEN_TITLES, name) ? name : 'Now' }] };
  },
};
