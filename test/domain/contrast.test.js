import Color from 'color';
import { DARK, LIGHT } from '../../constants/theme.js';

test.each([LIGHT, DARK])(
  'every ink reaches 4.5:1 on its grounds (dark: $dark)',
  ({ colors, tones }) => {
    const grounds = [colors.page, colors.panel];
    const pairs = [
      ...[colors.text, colors.secondary, colors.muted].flatMap((ink) =>
        grounds.map((ground) => [ink, ground]),
      ),
      ...Object.values(tones).flatMap(({ ink, fill }) =>
        [...grounds, fill].map((ground) => [ink, ground]),
      ),
      [colors.secondary, colors.line],
    ];
    expect(pairs.filter(([ink, ground]) => Color(ink).contrast(Color(ground)) < 4.5)).toEqual([]);
  },
);
