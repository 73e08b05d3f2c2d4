import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { execa } from 'execa';
import { PROJECT_ID } from '../../dev/addresses.js';
import { MANAGER_EMAIL, PASSWORD } from '../../dev/sample/logins.js';
import { EXPO_ENV } from '../../dev/stack/layout.js';

const OUTPUT = '.local/bundles';
const SETTINGS = {
  FIREBASE_PROJECT_ID: 'an-operators-project',
  FIREBASE_API_KEY: 'an-operators-key',
  TALLYDOOR_REGION: 'europe-west1',
};

const expo = (settings) =>
  execa({
    preferLocal: true,
    env: { ...EXPO_ENV, EXPO_NO_DOTENV: '1', NODE_ENV: 'production', ...settings },
  });

const filesOf = (platform) => {
  const folder = join(OUTPUT, '_expo/static/js', platform);
  return readdirSync(folder).map((name) => ({
    name,
    text: readFileSync(join(folder, name), 'latin1'),
  }));
};

beforeAll(
  () => expo(SETTINGS)`expo export --source-maps --no-bytecode --output-dir ${OUTPUT}`,
  1_500_000,
);

describe.each(['ios', 'android', 'web'])('the production bundle for %s', (platform) => {
  test('is built from the product alone', () => {
    const ours = filesOf(platform)
      .filter(({ name }) => name.endsWith('.map'))
      .flatMap(({ text }) => JSON.parse(text).sources)
      .filter((source) => !source.includes('node_modules'));

    expect(ours).toContainEqual(expect.stringMatching(/screens\/staff\/Scan\.jsx$/));
    expect(ours.filter((source) => /(^|\/)(dev|test)\//.test(source))).toEqual([]);
    expect(ours.filter((source) => /functions\/(?!domain|localization)/.test(source))).toEqual([]);
  });

  test('holds no sample login and no emulator project', () => {
    const found = [PASSWORD, MANAGER_EMAIL, PROJECT_ID].filter((secret) =>
      filesOf(platform).some(({ text }) => text.includes(secret)),
    );
    expect(found).toEqual([]);
  });
});

test('only the icon font in use is shipped', () => {
  const { ios, android } = JSON.parse(readFileSync(join(OUTPUT, 'metadata.json'))).fileMetadata;
  for (const { assets } of [ios, android]) {
    expect(assets.filter(({ ext }) => ext === 'ttf')).toHaveLength(1);
  }
});

test('a missing setting stops the build with its name', async () => {
  await expect(expo({ ...SETTINGS, FIREBASE_API_KEY: '' })`expo config`).rejects.toThrow(
    'The setting FIREBASE_API_KEY is missing',
  );
});
