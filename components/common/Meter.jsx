import { ProgressBar } from 'react-native-paper';
import { useWords } from '../../hooks/common';
import { Stack } from './Stack';
import { Text } from './Text';

const BAR = { height: 6, borderRadius: 3 };

export function Meter({ share, label }) {
  return (
    <Stack gap="sm">
      <Stack style={BAR}>
        <ProgressBar aria-label={label} progress={share} style={BAR} />
      </Stack>
      <Text type="detail" color="muted" align="center">
        {label}
      </Text>
    </Stack>
  );
}

/** How far a long job is, while it runs. */
export function Progress({ progress }) {
  const { t } = useWords();
  return (
    progress && (
      <Meter share={progress.done / progress.total} label={t('common.progress', progress)} />
    )
  );
}
