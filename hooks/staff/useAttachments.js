import { useRoute } from '@react-navigation/native';
import { MOST_ATTACHMENTS, PDF } from '@tallydoor/functions/domain/attachments';
import { refuse } from '@tallydoor/functions/domain/refusal';
import { useState } from 'react';
import { newId } from '../../services/device.service';
import { shareFile } from '../../services/files.service';
import { pickDocument, pickPhoto, takePhoto } from '../../services/pickers.service';
import { PATIENTLY, useAction, useCall, useExplain, useReply } from '../common';

const PICKERS = { camera: takePhoto, gallery: pickPhoto, pdf: () => pickDocument(PDF) };

/** A form's files. Each is uploaded as it is chosen, and one that fails can be tried again. */
export function useAttachments() {
  const call = useCall();
  const explain = useExplain();
  const [files, setFiles] = useState([]);
  const update = (id, changes) =>
    setFiles((all) => all.map((file) => (file.id === id ? { ...file, ...changes } : file)));

  async function upload({ id, name, data }) {
    update(id, { progress: 0, error: null });
    try {
      const onProgress = (progress) => update(id, { progress });
      const stored = await call(
        'uploadAttachment',
        { id, name, data },
        { ...PATIENTLY, onProgress },
      );
      update(id, { ...stored, isStored: true, data: null });
    } catch (error) {
      update(id, { error: explain(error) });
    }
  }

  const add = useAction(async (source) => {
    if (files.length >= MOST_ATTACHMENTS) refuse('too-many-files');
    const picked = await PICKERS[source]();
    if (!picked) return;
    const file = { ...picked, id: newId(), progress: 0 };
    setFiles((all) => [...all, file]);
    await upload(file);
  });

  return {
    files,
    add: add.onPress,
    retry: upload,
    remove: ({ id }) => setFiles((all) => all.filter((file) => file.id !== id)),
    /** Refuses while a file is unfinished, so that a form is never sent without one unnoticed. */
    takeIds: () =>
      files.map((file) =>
        file.isStored ? file.id : refuse('uploads-unfinished', { field: 'attachment_ids' }),
      ),
  };
}

export function useStoredFile() {
  const live = useReply('downloadAttachment', { id: useRoute().params?.id });
  return { live, share: useAction(() => shareFile(live.data)) };
}
