import { Inline, MenuButton, Stack, WeekPager } from '../../components/common';
import { BranchFilter } from '../../components/fields';
import { FullHeightScreen, Table } from '../../components/layout';
import { RotaHeading, RotaRow } from '../../components/shifts/RotaGrid';
import { useGo, useWords } from '../../hooks/common';
import { useRota } from '../../hooks/manager/useRota';

const TOOLS = { BulkAssign: 'people', CopyWeek: 'copy', ClearShifts: 'trash' };

export function Rota() {
  const { t } = useWords();
  const go = useGo();
  const { pager, dates, branch, people, planned } = useRota();
  const here = { date: pager.date, branch: branch.value };
  const tools = Object.entries(TOOLS).map(([name, icon]) => ({
    icon,
    label: t(`screens.${name}`),
    onPress: () => go.to(name, here),
  }));
  return (
    <FullHeightScreen
      live={people}
      action={{ icon: 'add', label: t('shifts.addShift'), onPress: () => go.to('ShiftEdit', here) }}
      controls={
        <>
          <WeekPager {...pager} />
          <Inline wrap>
            <Stack grow style={{ minWidth: 140 }}>
              <BranchFilter {...branch} />
            </Stack>
            <MenuButton icon="layers" label={t('shifts.planMany')} choices={tools} />
          </Inline>
        </>
      }
    >
      {(rows) => (
        <Table
          rows={rows}
          heading={<RotaHeading dates={dates} planned={planned} />}
          renderRow={(member) => <RotaRow member={member} dates={dates} branchId={branch.value} />}
        />
      )}
    </FullHeightScreen>
  );
}
