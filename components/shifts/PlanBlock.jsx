import { CORNER, SIZE, SPACE } from '../../constants/theme';
import { dotted } from '../../utils/formats';
import { planLook } from '../../utils/statusLooks';
import { Icon, Stack, Tappable, Text, useTint } from '../common';

/** A shift or leave in its colour. A `narrow` one stacks its lines. `context` is only spoken. */
export function PlanBlock({ type, title, detail, narrow, context, onPress }) {
  const { tone, icon } = planLook(type);
  const block = {
    flexDirection: narrow ? 'column' : 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: narrow ? 0 : SPACE.sm,
    minHeight: SIZE.touch,
    padding: narrow ? 2 : SPACE.sm,
    borderRadius: narrow ? CORNER.chip : CORNER.tile,
  };
  return (
    <Tappable
      label={dotted(title, detail, context)}
      onPress={onPress}
      style={[useTint(tone), block]}
    >
      <Icon name={icon} color={tone} size={narrow ? 14 : 20} />
      <Stack grow={!narrow} align={narrow ? 'center' : 'stretch'}>
        <Text type={narrow ? 'tiny' : 'label'} color={tone} align={narrow ? 'center' : 'left'}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text type={narrow ? 'tiny' : 'detail'} color={tone}>
            {detail}
          </Text>
        )}
      </Stack>
    </Tappable>
  );
}
