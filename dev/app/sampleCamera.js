import { Platform } from 'react-native';
import { sideServer, startOption } from './stackAddress';

const SIDE = 720;
const CODE_SIDE = 220;

async function fetchKioskPicture() {
  const response = await fetch(`${sideServer}/kiosk.png`, { cache: 'no-store' });
  return createImageBitmap(await response.blob());
}

async function filmSampleKiosk() {
  const canvas = Object.assign(document.createElement('canvas'), { width: SIDE, height: SIDE });
  const pen = canvas.getContext('2d');
  const stream = canvas.captureStream();
  const margin = (SIDE - CODE_SIDE) / 2;

  async function draw() {
    const picture = await fetchKioskPicture();
    pen.fillStyle = 'dimgray';
    pen.fillRect(0, 0, SIDE, SIDE);
    pen.drawImage(picture, margin, margin * 0.8, CODE_SIDE, CODE_SIDE);
    if (stream.active) setTimeout(draw, 500);
  }
  await draw();
  return stream;
}

/** With no camera, or with ?camera=sample, the browser's camera looks at the sample kiosk. */
export async function offerSampleCamera() {
  if (Platform.OS !== 'web' || !navigator.mediaDevices) return;
  const isAskedFor = startOption('camera') === 'sample';
  const devices = await navigator.mediaDevices.enumerateDevices();
  if (isAskedFor || !devices.some((device) => device.kind === 'videoinput')) {
    navigator.mediaDevices.getUserMedia = filmSampleKiosk;
  }
}
