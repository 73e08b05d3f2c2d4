import { toByteArray } from 'base64-js';
import { useEffect, useRef } from 'react';
import { CORNER } from '../../constants/theme';

export function PdfPreview({ file: { name, mime, data } }) {
  const frame = useRef(null);
  useEffect(() => {
    const url = URL.createObjectURL(new Blob([toByteArray(data)], { type: mime }));
    frame.current.src = url;
    return () => URL.revokeObjectURL(url);
  }, [mime, data]);
  return (
    <iframe
      ref={frame}
      title={name}
      style={{ height: '70vh', border: 0, borderRadius: CORNER.panel }}
    />
  );
}
