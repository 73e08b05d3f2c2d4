import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export default ({ projectRoot }) => {
  const { expo } = JSON.parse(readFileSync(join(projectRoot, '../app.json')));
  const { name, slug, scheme, version, userInterfaceStyle } = expo;
  return {
    name,
    slug,
    scheme,
    version,
    userInterfaceStyle,
    web: { favicon: '../assets/badge.png' },
  };
};
