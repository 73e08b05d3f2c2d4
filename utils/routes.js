import { Platform } from 'react-native';
import { DESTINATIONS, TABS } from '../constants/destinations';

/** In a browser every destination is a tab, so a day of clicking about piles up no screens. */
export const isTabRoute = (name) => name in (Platform.OS === 'web' ? DESTINATIONS : TABS);

export const openRoute = (navigation, name, params) =>
  isTabRoute(name)
    ? navigation.navigate('Main', { screen: name, params }, { pop: true })
    : navigation.navigate(name, params);

export const homeOf = ({ isManager }) => (isManager ? 'Manage' : 'Today');
