import { awaitsLogin } from '@tallydoor/functions/domain/members';
import { Button, Callout, Panel, TitledPanel } from '../../components/common';
import {
  BranchField,
  DateField,
  SegmentsField,
  Submit,
  SwitchField,
  TextField,
  WeekdaysField,
} from '../../components/fields';
import { RecordScreen } from '../../components/layout';
import { PayFields } from '../../components/staff/PayFields';
import { useGo, useWords } from '../../hooks/common';
import { useStaffForm } from '../../hooks/manager/useStaff';

function StaffForm({ member }) {
  const { t, options } = useWords();
  const go = useGo();
  const { form, addPay, removePay, resetDevice, resend } = useStaffForm(member);
  const device = member.bound_device_name ?? t('profile.unnamedDevice');
  return (
    <>
      {awaitsLogin(member) && (
        <Callout message={t('staff.awaitsLogin')}>
          <Button icon="mail" {...resend} />
        </Callout>
      )}
      <TitledPanel icon="person" title={t('staff.details')}>
        <TextField kind="name" label={t('staff.name')} {...form.field('name')} />
        <TextField
          kind="email"
          autoComplete="off"
          label={t('account.email')}
          hint={t(member.id ? 'staff.emailChangeHint' : 'staff.emailHint')}
          {...form.field('email')}
        />
        <SegmentsField
          label={t('staff.role')}
          options={options('staff.roles')}
          {...form.field('role')}
        />
        <BranchField none={t('staff.noBranch')} {...form.field('branch_id')} />
      </TitledPanel>
      <TitledPanel icon="briefcase" title={t('screens.Employment')}>
        <DateField label={t('staff.joined')} {...form.field('joined')} />
        <DateField
          optional
          label={t('staff.left')}
          hint={t('staff.leftHint')}
          {...form.field('left')}
        />
        <WeekdaysField
          label={t('staff.usualWeek')}
          hint={t('staff.usualWeekHint')}
          {...form.field('usual_week.weekdays')}
        />
        <TextField
          kind="whole"
          label={t('staff.usualDay')}
          unit={t('common.units.minutes')}
          {...form.field('usual_week.minutes')}
        />
        {member.id && (
          <Button
            icon="airplane"
            label={t('screens.Balances')}
            onPress={() => go.to('Balances', { member: member.id })}
          />
        )}
      </TitledPanel>
      <PayFields form={form} onAdd={addPay} onRemove={removePay} />
      <TitledPanel
        icon="phone-portrait"
        title={t('profile.device')}
        detail={member.bound_device_id && t('staff.boundTo', { device })}
      >
        <SwitchField
          label={t('staff.deviceLock')}
          hint={t('staff.deviceLockHint')}
          {...form.field('device_lock')}
        />
        {member.bound_device_id && <Button icon="refresh" {...resetDevice} />}
      </TitledPanel>
      {member.id && (
        <Panel>
          <TextField
            optional
            label={t('staff.reason')}
            hint={t('staff.reasonHint')}
            {...form.field('reason')}
          />
        </Panel>
      )}
      <Submit form={form} label={t(member.id ? 'common.save' : 'staff.saveAndInvite')} />
      {member.id && (
        <Button
          kind={member.active ? 'danger' : 'outlined'}
          label={t(member.active ? 'staff.deactivate.action' : 'staff.rehire.action')}
          onPress={() => go.instead('Employment', { id: member.id })}
        />
      )}
    </>
  );
}

export function StaffEdit() {
  const { t } = useWords();
  return (
    <RecordScreen collection="members" newTitle={t('staff.add')}>
      {(member) => <StaffForm member={member} />}
    </RecordScreen>
  );
}
