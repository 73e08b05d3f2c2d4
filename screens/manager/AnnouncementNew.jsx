import { announcementInput } from '@tallydoor/functions/domain/inputs/messages';
import { Panel } from '../../components/common';
import { BranchField, Submit, TextField } from '../../components/fields';
import { Screen } from '../../components/layout';
import { useRecordForm, useWords } from '../../hooks/common';

export function AnnouncementNew() {
  const { t } = useWords();
  const form = useRecordForm({
    callable: 'postAnnouncement',
    schema: announcementInput,
    done: t('messages.announced'),
  });
  return (
    <Screen>
      <Panel>
        <TextField label={t('messages.title')} {...form.field('title')} />
        <TextField kind="paragraphs" label={t('messages.body')} {...form.field('body')} />
        <BranchField
          label={t('messages.sendTo')}
          none={t('messages.allStaff')}
          {...form.field('branch_id')}
        />
      </Panel>
      <Submit form={form} icon="paper-plane" label={t('common.send')} />
    </Screen>
  );
}
