import { CameraView } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { PAPER_THEMES } from '../../constants/paperThemes';
import { DARK, SPACE } from '../../constants/theme';
import { useGo, useWords } from '../../hooks/common';
import { IconButton, Inline, Stack, Text } from '../common';

const QR_ONLY = { barcodeTypes: ['qr'] };
const SHADE = { backgroundColor: DARK.colors.scrim };
const BRACKETS =
  'M1 18V9a8 8 0 0 1 8-8h9M82 1h9a8 8 0 0 1 8 8v9M99 82v9a8 8 0 0 1-8 8h-9M18 99H9a8 8 0 0 1-8-8v-9';
const CORNERS =
  'M0 0h100v100H0zM9 1a8 8 0 0 0-8 8v82a8 8 0 0 0 8 8h82a8 8 0 0 0 8-8V9a8 8 0 0 0-8-8z';

/** The camera under a mask. Its children sit at the bottom. */
export function Viewfinder({ onCode, onError, children }) {
  const { t } = useWords();
  const go = useGo();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const side = 2 * Math.round(Math.min(300, width * 0.72, height * 0.5) / 2);

  return (
    <Stack grow role="main" style={{ backgroundColor: DARK.colors.page }}>
      <StatusBar style="light" />
      <CameraView
        style={StyleSheet.absoluteFill}
        facing="back"
        barcodeScannerSettings={QR_ONLY}
        onBarcodeScanned={({ data }) => onCode(data)}
        onMountError={onError}
      />
      <ThemeProvider theme={PAPER_THEMES.dark}>
        <View style={[SHADE, { flex: 2, paddingTop: insets.top }]}>
          <Inline pad="sm" style={{ paddingLeft: SPACE.md + insets.left, paddingRight: 64 }}>
            <IconButton icon="chevron-back" label={t('common.back')} onPress={go.back} />
            <Text type="heading" role="heading" align="center" style={{ flex: 1 }}>
              {t('screens.Scan')}
            </Text>
          </Inline>
        </View>
        <Inline gap={null} align="stretch">
          <Stack grow style={SHADE} />
          <View aria-hidden>
            <Svg width={side} height={side} viewBox="0 0 100 100">
              <Path d={CORNERS} fill={DARK.colors.scrim} />
              <Path
                d={BRACKETS}
                fill="none"
                stroke={DARK.colors.text}
                strokeWidth={1.5}
                strokeLinecap="round"
              />
            </Svg>
          </View>
          <Stack grow style={SHADE} />
        </Inline>
        <Stack pad="lg" style={[SHADE, { flex: 3 }]}>
          <Text align="center">{t('scan.aim')}</Text>
        </Stack>
      </ThemeProvider>
      <Stack
        pad="lg"
        style={{
          position: 'absolute',
          bottom: insets.bottom,
          width: '100%',
          maxWidth: 480,
          alignSelf: 'center',
        }}
      >
        {children}
      </Stack>
    </Stack>
  );
}
