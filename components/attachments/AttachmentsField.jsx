import { CORNER, SPACE } from '../../constants/theme';
import { useLook, useWords } from '../../hooks/common';
import { Button, Callout, IconButton, Inline, Meter, Stack, Text } from '../common';
import { Field } from '../fields';
import { FileRow } from './FileRow';

const SOURCES = { camera: 'camera', gallery: 'image', pdf: 'document-text' };

function Upload({ file, onRetry }) {
  const { t } = useWords();
  if (file.isStored) return <FileRow file={file} />;
  return (
    <Stack pad="lg" gap="sm">
      <Text type="label">{file.name}</Text>
      {file.error ? (
        <Callout tone="error" message={file.error}>
          <Button label={t('common.tryAgain')} onPress={onRetry} />
        </Callout>
      ) : (
        <Meter
          share={file.progress}
          label={t('files.uploading', { percent: Math.round(file.progress * 100) })}
        />
      )}
    </Stack>
  );
}

export function AttachmentsField({ attachments: { files, add, retry, remove }, form, isNeeded }) {
  const { t } = useWords();
  const { tones } = useLook();
  const attach = (source) => {
    form.clearRefusal();
    add(source);
  };
  return (
    <Field
      label={t('files.label')}
      optional={!isNeeded}
      hint={t('files.hint')}
      error={form.field('attachment_ids').error}
    >
      {files.map((file) => (
        <Inline key={file.id} gap={null} style={{ marginLeft: -SPACE.lg }}>
          <Stack grow>
            <Upload file={file} onRetry={() => retry(file)} />
          </Stack>
          <IconButton
            icon="trash"
            label={t('files.remove', { name: file.name })}
            onPress={() => remove(file)}
          />
        </Inline>
      ))}
      <Inline
        wrap
        gap={null}
        style={{
          borderWidth: 1,
          borderStyle: 'dashed',
          borderRadius: CORNER.field,
          borderColor: tones.accent.border,
        }}
      >
        {Object.entries(SOURCES).map(([source, icon]) => (
          <Button
            key={source}
            grow
            kind="plain"
            icon={icon}
            label={t(`files.sources.${source}`)}
            onPress={() => attach(source)}
          />
        ))}
      </Inline>
    </Field>
  );
}
