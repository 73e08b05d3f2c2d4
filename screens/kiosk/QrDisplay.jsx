import { StatusBar } from 'expo-status-bar';
import { useWindowDimensions } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Logo, MessagePanel, Spinner, Stack, Text } from '../../components/common';
import { CodeLife, KioskClock } from '../../components/kiosk/KioskClock';
import { Frame } from '../../components/layout';
import { CORNER, LIGHT } from '../../constants/theme';
import { useWords } from '../../hooks/common';
import { useKioskCode } from '../../hooks/kiosk/useKioskCode';

/** Black on white in both appearances, since not every scanner reads the reverse. */
function Code({ text, side }) {
  const { t } = useWords();
  const card = { height: side, borderRadius: CORNER.sheet, backgroundColor: LIGHT.colors.panel };
  return (
    <>
      <Stack role="img" aria-label={t('kiosk.code')} align="center" justify="center" style={card}>
        <QRCode value={text} size={Math.round(side * 0.82)} />
      </Stack>
      <CodeLife />
    </>
  );
}

export function QrDisplay() {
  const { t } = useWords();
  const { code, isPaused, branch, company, timezone } = useKioskCode();
  const { width, height } = useWindowDimensions();
  const isWide = width > height;
  const side = isWide ? Math.min(height * 0.76, width * 0.5) : Math.min(width * 0.86, height * 0.5);

  return (
    <Frame bare>
      <StatusBar hidden />
      <Stack
        grow
        pad="lg"
        gap="lg"
        align="center"
        justify="space-evenly"
        style={isWide && { flexDirection: 'row' }}
      >
        <Stack gap="lg" align="center" style={{ flexShrink: 1 }}>
          <Logo />
          {timezone && <KioskClock timezone={timezone} size={Math.round(side / 5)} />}
          <Stack gap="xs">
            <Text type="display" role="heading" align="center" numberOfLines={2}>
              {branch ?? t('screens.QrDisplay')}
            </Text>
            {company && (
              <Text color="secondary" align="center">
                {t('kiosk.invitation', { company })}
              </Text>
            )}
          </Stack>
        </Stack>
        <Stack gap="md" justify="center" style={{ width: side, minHeight: side }}>
          {code && <Code text={code} side={side} />}
          {isPaused && (
            <MessagePanel
              icon="cloud-offline"
              tone="warning"
              {...t('kiosk.paused', { returnObjects: true })}
            />
          )}
          {!code && !isPaused && <Spinner />}
        </Stack>
      </Stack>
    </Frame>
  );
}
