// A member's own screens, which a manager opens for anyone under these names.
export { Calendar as MemberCalendar } from '../staff/Calendar';
export { Changes as MemberChanges } from '../staff/Changes';
export { History as MemberHistory } from '../staff/History';
export { Pay as MemberPay } from '../staff/Pay';
export { Stats as MemberStats } from '../staff/Stats';
