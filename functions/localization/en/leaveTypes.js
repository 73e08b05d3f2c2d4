export default {
  annual: 'Annual',
  sick: 'Sick (report)',
  marriage: 'Marriage',
  unpaid: 'Unpaid',
  other: 'Other',
};
