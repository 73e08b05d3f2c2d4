import { mapValues } from 'es-toolkit';

/** Every screen of a signed-in member, with params that open it on the sample company's records. */
export function screenVisits(documents, member) {
  const idOf = (collection, isWanted = () => true) =>
    Object.keys(documents)
      .find((path) => path.includes(`/${collection}/`) && isWanted(documents[path]))
      .split('/')
      .at(-1);
  const record = (...which) => ({ id: idOf(...which) });
  const own = (collection, isWanted = () => true) =>
    record(collection, (one) => one.member_id === member && isWanted(one));
  const plain = (names) => Object.fromEntries(names.split(' ').map((name) => [name, {}]));

  return {
    staff: {
      ...plain('Today Scan History Calendar Stats Pay Leave LeaveNew Announcements Notices'),
      ...plain('Support TicketNew Changes QuestionDay Profile ChangePassword DeleteLogin'),
      Announcement: record('announcements'),
      Attachment: own('attachments'),
      CorrectionDetail: own('corrections'),
      CorrectionNew: own('sessions'),
      Day: { date: '2026-06-09' },
      LeaveDetail: own('leaveRequests', ({ status }) => status === 'pending'),
      Ticket: own('tickets'),
    },
    manager: {
      ...plain('Manage Board Rota BulkAssign CopyWeek ClearShifts Templates Holidays HolidayNew'),
      ...plain('LeaveInbox LeaveEntry LeaveTypes Review AnnouncementNew Summary Payroll Export'),
      ...plain('Audit StaffList StaffImport Branches Kiosks Settings'),
      ...mapValues(
        plain('MemberCalendar MemberChanges MemberHistory MemberPay MemberStats Balances'),
        () => ({ member }),
      ),
      BalanceEdit: { member, id: 'annual' },
      BranchEdit: record('branches'),
      CorrectionDetail: own('corrections'),
      Employment: { id: member },
      KioskEdit: record('kiosks'),
      LeaveDetail: own('leaveRequests', ({ status }) => status === 'pending'),
      LeaveTypeEdit: { id: 'annual' },
      LeaveWithdrawal: own('leaveRequests'),
      MarkAttendance: { member },
      PairingCode: record('kiosks'),
      PayAdjustment: { member },
      Person: { id: member },
      SessionEdit: { member, ...own('sessions') },
      SessionVoid: own('sessions'),
      ShiftEdit: own('shifts'),
      StaffEdit: { id: member },
      TemplateEdit: record('templates'),
    },
  };
}
