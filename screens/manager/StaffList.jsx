import { Button, Row, Segments } from '../../components/common';
import { PeopleFilter } from '../../components/fields';
import { ListScreen } from '../../components/layout';
import { InviteButton } from '../../components/staff/InviteButton';
import { useGo, useWords } from '../../hooks/common';
import { useStaffList } from '../../hooks/manager/useStaff';
import { dotted } from '../../utils/formats';
import { memberPills } from '../../utils/memberPills';

export function StaffList() {
  const words = useWords();
  const { t, options, format } = words;
  const go = useGo();
  const { filter, group, staff, everyone } = useStaffList();
  return (
    <ListScreen
      isFiltered
      live={staff}
      action={{ icon: 'add', label: t('staff.add'), onPress: () => go.to('StaffEdit') }}
      controls={
        <>
          <Button
            icon="document-attach"
            label={t('screens.StaffImport')}
            onPress={() => go.to('StaffImport')}
          />
          <InviteButton members={everyone} />
          <PeopleFilter filter={filter} />
          {group && (
            <Segments label={t('common.show')} options={options('staff.groups')} {...group} />
          )}
        </>
      }
      renderRow={(member) => (
        <Row
          person={member.name}
          title={member.name}
          detail={dotted(format.branch(member.branch_id), member.email)}
          pills={memberPills(member, words)}
          onPress={() => go.to('Person', { id: member.id })}
        />
      )}
    />
  );
}
