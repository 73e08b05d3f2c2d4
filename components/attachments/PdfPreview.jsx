import { useWords } from '../../hooks/common';
import { MessagePanel } from '../common';

/** A phone shows a PDF in the app that its share sheet offers. */
export function PdfPreview({ file }) {
  const { t } = useWords();
  return <MessagePanel icon="document-text" title={file.name} message={t('files.openElsewhere')} />;
}
