import { PDF } from '@tallydoor/functions/domain/attachments';
import { useGo, useWords } from '../../hooks/common';
import { Row, RowPanel } from '../common';

export function FileRow({ file }) {
  const { t, format } = useWords();
  const go = useGo();
  return (
    <Row
      icon={file.mime === PDF ? 'document-text' : 'image'}
      tone="accent"
      title={file.name}
      detail={t('files.size', { size: format.number(Math.ceil(file.size / 1024)) })}
      onPress={() => go.to('Attachment', { id: file.id })}
    />
  );
}

export function FilesPanel({ files }) {
  return (
    <RowPanel>
      {files.map((file) => (
        <FileRow key={file.id} file={file} />
      ))}
    </RowPanel>
  );
}
