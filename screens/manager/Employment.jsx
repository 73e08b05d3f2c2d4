import { Panel, Text } from '../../components/common';
import { DateField, Submit } from '../../components/fields';
import { RecordScreen } from '../../components/layout';
import { PersonPanel } from '../../components/staff/PersonPanel';
import { useWords } from '../../hooks/common';
import { useEmploymentForm } from '../../hooks/manager/useStaff';

function EmploymentForm({ member }) {
  const { t } = useWords();
  const { name, field, form } = useEmploymentForm(member);
  return (
    <>
      <PersonPanel member={member} />
      <Panel>
        <Text color="secondary">{t(`staff.${name}.message`)}</Text>
        <DateField label={t(`staff.${field}`)} {...form.field(field)} />
      </Panel>
      <Submit form={form} label={t(`staff.${name}.action`)} />
    </>
  );
}

/** Ends a member's employment, or takes a leaver back. */
export function Employment() {
  return (
    <RecordScreen collection="members">
      {(member) => <EmploymentForm member={member} />}
    </RecordScreen>
  );
}
