import { payAdjustmentInput } from '@tallydoor/functions/domain/inputs/payroll';
import { Panel } from '../../components/common';
import { Submit, TextField } from '../../components/fields';
import { Screen } from '../../components/layout';
import { useMembership, useMonth, useRecordForm, useSubject, useWords } from '../../hooks/common';
import { dotted } from '../../utils/formats';

export function PayAdjustment() {
  const { t, format } = useWords();
  const { company } = useMembership();
  const subject = useSubject();
  const { month } = useMonth();
  const form = useRecordForm({
    callable: 'addPayAdjustment',
    schema: payAdjustmentInput,
    values: { member_id: subject.id, month },
  });
  return (
    <Screen subtitle={dotted(subject.otherName, format.date(month, 'month'))}>
      <Panel>
        <TextField
          kind="signed"
          label={t('pay.amount')}
          hint={t('pay.amountHint')}
          unit={company.currency}
          {...form.field('amount')}
        />
        <TextField
          label={t('common.reason')}
          hint={t('pay.reasonHint')}
          {...form.field('reason')}
        />
      </Panel>
      <Submit form={form} label={t('common.save')} />
    </Screen>
  );
}
