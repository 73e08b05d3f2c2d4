import { CameraView } from 'expo-camera';
import { useEffect, useState } from 'react';
import { Button, Text, View } from 'react-native';
import { prepareQrDecoder } from '../../services/camera.service';

/** A bare camera and a bare listener, which the benchmark times the real screens against. */
export function Baselines({ backend, document }) {
  const [count, setCount] = useState(null);
  const [camera, setCamera] = useState('idle');
  useEffect(prepareQrDecoder, []);
  useEffect(
    () => backend.watch({ document }, ({ data }) => setCount(data?.count)),
    [backend, document],
  );

  return (
    <View style={{ flex: 1 }}>
      <Text>{`Count ${count}.`}</Text>
      <Text>{`Camera ${camera}`}</Text>
      <Button title="Open camera" onPress={() => setCamera('open')} />
      {camera === 'open' && (
        <CameraView
          style={{ flex: 1 }}
          facing="back"
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={() => setCamera('decoded')}
        />
      )}
    </View>
  );
}
