import { useLook } from '../../hooks/common';
import { Stack } from './Stack';
import { Text } from './Text';

function initialsOf(name) {
  const letters = name.split(/\s+/).map((word) => [...word][0]);
  return letters.length > 1 ? letters[0] + letters.at(-1) : letters[0];
}

export function Monogram({ name, large }) {
  const { tones } = useLook();
  const [size, tone] = large ? [52, 'accent'] : [36, 'neutral'];
  const disc = { width: size, height: size, borderRadius: size, backgroundColor: tones[tone].fill };
  return (
    <Stack aria-hidden align="center" justify="center" style={disc}>
      <Text type={large ? 'heading' : 'detail'} color={tone} allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </Stack>
  );
}
