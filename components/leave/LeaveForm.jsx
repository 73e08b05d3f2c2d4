import { useWords } from '../../hooks/common';
import { useLeaveForm } from '../../hooks/staff/useLeave';
import { AttachmentsField } from '../attachments/AttachmentsField';
import { Segments, TitledPanel } from '../common';
import {
  ClockRangeFields,
  DateField,
  DateRangeFields,
  namedOptions,
  ReasonField,
  SelectField,
  Submit,
} from '../fields';
import { Loaded } from '../layout';
import { CountedDays } from './CountedDays';

export function LeaveForm({ account, isEntry }) {
  const { t, options } = useWords();
  const { form, attachments, outlook } = useLeaveForm(account, { isEntry });
  const types = account.types.filter((type) => !type.retired);
  const type = types.find(({ id }) => id === form.values.type_id);
  return (
    <>
      <TitledPanel icon="document-text" title={t('staff.details')}>
        <SelectField
          label={t('common.type')}
          hint={type && t(type.paid ? 'leave.paid' : 'leave.unpaid')}
          options={namedOptions(types)}
          {...form.field('type_id')}
        />
        <ReasonField optional form={form} />
        <AttachmentsField
          attachments={attachments}
          form={form}
          isNeeded={type?.requires_document}
        />
      </TitledPanel>
      <TitledPanel icon="calendar" title={t('leave.when')}>
        <Segments
          label={t('leave.when')}
          options={options('leave.units')}
          {...form.field('unit')}
        />
        {form.values.unit === 'day' ? (
          <DateRangeFields form={form} />
        ) : (
          <>
            <DateField label={t('common.date')} {...form.field('date')} />
            <ClockRangeFields form={form} />
          </>
        )}
      </TitledPanel>
      {outlook && (
        <Loaded live={outlook}>
          {(known) => <CountedDays outlook={known} form={form} mayOverdraw={isEntry} />}
        </Loaded>
      )}
      <Submit
        form={form}
        icon="paper-plane"
        label={t(isEntry ? 'leave.enterApproved' : 'leave.submit')}
      />
    </>
  );
}
