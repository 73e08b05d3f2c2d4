export default {
  signUp: {
    subject: 'Confirm your e-mail address for Tallydoor',
    text: `Enter this code in Tallydoor to confirm your address:

{{code}}

It works once, within 15 minutes. If you did not sign up, you can ignore this mail.`,
  },
  reset: {
    subject: 'Your code for a new Tallydoor password',
    text: `Enter this code in Tallydoor to choose a new password:

{{code}}

It works once, within 15 minutes. If you did not ask for it, your password stays as it is.`,
  },
  noAccount: {
    subject: 'There is no Tallydoor account for this address',
    text: `Someone asked for a new Tallydoor password for this address, but it has no account.

If that was you, try the address that your manager invited. Otherwise you can ignore this mail.`,
  },
  invitation: {
    subject: 'Join {{company}} on Tallydoor',
    text: `Hello {{name}},

{{manager}} has invited you to {{company}} on Tallydoor, where you check in to work, see your shifts and ask for leave.

Open Tallydoor, choose "Accept an invitation" and enter this address with this code:

{{code}}

It works once, within 7 days. Keep it to yourself: it sets your password.

{{link}}`,
  },
};
