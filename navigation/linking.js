import { kebabCase, partition } from 'es-toolkit';
import { isTabRoute } from '../utils/routes';

const pathsOf = (names) => Object.fromEntries(names.map((name) => [name, kebabCase(name)]));

/** A screen's address is its name: StaffList is /staff-list, with any params in the query. */
export function linkingFor(screens) {
  const [tabs, others] = partition(Object.keys(screens), isTabRoute);
  const all = { ...(tabs.length > 0 && { Main: { screens: pathsOf(tabs) } }), ...pathsOf(others) };
  return {
    prefixes: ['tallydoor://'],
    config: { initialRouteName: Object.keys(all)[0], screens: all },
  };
}
