import { SPACE } from '../../constants/theme';
import { useGo, useIsCramped, useWords } from '../../hooks/common';
import { Counted } from './Counted';
import { IconTile } from './Icon';
import { Inline } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** `menu` maps screens to icons, and `counts` maps some of them to what is waiting there. */
export function TileMenu({ menu, counts = {} }) {
  const { t } = useWords();
  const go = useGo();
  const width = useIsCramped() ? '50%' : '25%';
  return (
    <Inline
      wrap
      gap={null}
      align="flex-start"
      style={{ rowGap: SPACE.lg, marginHorizontal: -SPACE.md }}
    >
      {Object.entries(menu).map(([name, icon]) => (
        <Tappable
          key={name}
          onPress={() => go.to(name)}
          style={{ width, alignItems: 'center', gap: SPACE.sm }}
        >
          <Counted count={counts[name]}>
            <IconTile name={icon} size={48} />
          </Counted>
          <Text type="tiny" color="secondary" align="center" style={{ maxWidth: '100%' }}>
            {t(`screens.${name}`)}
          </Text>
        </Tappable>
      ))}
    </Inline>
  );
}
