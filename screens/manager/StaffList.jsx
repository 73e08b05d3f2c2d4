import { Row, Segments } from '../../components/common';
import { PeopleFilter } from '../../components/fields';
import { ListScreen } from '../../components/layout';
import { useGo, useMembership, useWords } from '../../hooks/common';
import { useStaffList } from '../../hooks/manager/useStaff';
import { dotted } from '../../utils/formats';
import { memberPills } from '../../utils/memberPills';

export function StaffList() {
  const words = useWords();
  const { t, options } = words;
  const { branchName } = useMembership();
  const go = useGo();
  const { filter, group, staff } = useStaffList();
  return (
    <ListScreen
      isFiltered
      live={staff}
      action={{ icon: 'add', label: t('staff.add'), onPress: () => go.to('StaffEdit') }}
      controls={
        <>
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
          detail={dotted(branchName(member.branch_id), member.email)}
          pills={memberPills(member, words)}
          onPress={() => go.to('StaffEdit', { id: member.id })}
        />
      )}
    />
  );
}
