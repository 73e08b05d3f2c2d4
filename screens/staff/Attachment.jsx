import { PDF } from '@tallydoor/functions/domain/attachments';
import { useState } from 'react';
import { Image, useWindowDimensions } from 'react-native';
import { PdfPreview } from '../../components/attachments/PdfPreview';
import { Button, MessagePanel } from '../../components/common';
import { Screen } from '../../components/layout';
import { useWords } from '../../hooks/common';
import { useStoredFile } from '../../hooks/staff/useAttachments';

function PhotoPreview({ file }) {
  const { t } = useWords();
  const { height } = useWindowDimensions();
  // Most browsers cannot draw an iPhone's HEIC.
  const [isUnreadable, setIsUnreadable] = useState(false);
  if (isUnreadable) {
    return <MessagePanel icon="image" title={file.name} message={t('files.openElsewhere')} />;
  }
  return (
    <Image
      aria-label={file.name}
      source={{ uri: `data:${file.mime};base64,${file.data}` }}
      resizeMode="contain"
      onError={() => setIsUnreadable(true)}
      style={{ width: '100%', height: height * 0.7 }}
    />
  );
}

export function Attachment() {
  const { t } = useWords();
  const { live, share } = useStoredFile();
  return (
    <Screen live={live} subtitle={live.data?.name}>
      {(file) => (
        <>
          {file.mime === PDF ? <PdfPreview file={file} /> : <PhotoPreview file={file} />}
          <Button kind="filled" icon="share" label={t('files.open')} {...share} />
        </>
      )}
    </Screen>
  );
}
