export default {
  importedBalance: 'Staff import',
  noColumn: {
    name: 'No column is recognised as the name. Head it “Name”, or match it by hand.',
    email: 'No column is recognised as the e-mail address. Head it “E-mail”, or match it by hand.',
  },
  missing: { name: 'The name is missing.', email: 'The e-mail address is missing.' },
  unreadable: {
    name: 'The name “{{value}}” is over 100 characters, or holds one that cannot be shown.',
    email: '“{{value}}” is not an e-mail address.',
    role: 'The role “{{value}}” is neither staff nor manager.',
    branch: 'The branch “{{value}}” is over 100 characters, or holds one that cannot be shown.',
    hourly_rate:
      'The hourly rate “{{value}}” is not an amount of 0 or more with up to two decimals.',
    base_salary: 'The salary “{{value}}” is not an amount of 0 or more with up to two decimals.',
    joined: 'The joining date “{{value}}” is not a date. Write it as 2026-03-16.',
    leave_left: 'The leave left, “{{value}}”, is not a number of days with up to two decimals.',
    weekdays: 'The usual week “{{value}}” is not a list of weekdays, such as Mon-Fri.',
    day_hours: 'The usual day “{{value}}” is not a number of hours up to 24.',
  },
  unclearAmount:
    'In “{{value}}”, the mark may be for decimals or for thousands, and nothing else in the file says which. Write it without a thousands mark.',
  unclearDate:
    'In the date “{{value}}”, the day or the month may come first, and the column does not say which. Write it as 2026-03-16.',
  extraCells:
    'This line has more cells than the header. Put quotes around any value that holds the separator.',
  repeated: 'This e-mail address is already on line {{first}}.',
};
