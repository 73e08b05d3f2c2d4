import { LANGUAGES } from '@tallydoor/functions/domain/languages';
import { screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { i18n } from '../../localization/i18n';
import { screensFor } from '../../navigation/routes';
import { screenVisits } from '../support/screenVisits';
import { sample } from './support/fakeBackend';
import { openApp, tap } from './support/openApp';

const visits = screenVisits(sample.documents, sample.staff.memberId);

const ACCOUNTS = {
  staff: sample.staff,
  manager: sample.manager,
  nobody: null,
  unconfirmed: { uid: 'new', email: 'new@example.com' },
  newcomer: { uid: 'new', email: 'new@example.com', isConfirmed: true },
  kiosk: { uid: 'kiosk', isKiosk: true },
};

const CASES = [
  ...Object.keys(screensFor('signedOut')).map((name) => [name, 'nobody', {}]),
  ['ConfirmEmail', 'unconfirmed', {}],
  ['CreateCompany', 'newcomer', {}],
  ['QrDisplay', 'kiosk', {}],
  ...['staff', 'manager'].flatMap((who) =>
    Object.entries(visits[who]).map(([name, params]) => [name, who, params]),
  ),
];

// Screens that show something else in place of their name.
const HEADINGS = {
  Today: 'Sam Okafor',
  Manage: 'Harbour Bakery',
  QrDisplay: 'Harbour',
  ConfirmEmail: /new@example.com/,
  Day: /9 (June|Haziran)/,
};

test('the visits cover every screen of a member', () => {
  expect(Object.keys({ ...visits.staff, ...visits.manager }).sort()).toEqual(
    Object.keys(screensFor('member', true)).sort(),
  );
});

describe.each(LANGUAGES)('in %s', (languageCode) => {
  test.each(CASES)('%s opens for %s', async (name, who, params) => {
    getLocales.mockReturnValue([{ languageCode }]);
    await openApp(name, { params, account: ACCOUNTS[who], replies: sample.replies });

    expect(i18n.language).toBe(languageCode);
    expect(screen.getAllByText(HEADINGS[name] ?? i18n.t(`screens.${name}`))[0]).toBeOnTheScreen();
    expect(screen.queryAllByLabelText(i18n.t('common.loading'))).toHaveLength(0);
    expect(screen.queryAllByText(i18n.t('common.trouble.missing.title'))).toHaveLength(0);
    const unfilled = screen.queryAllByText(/undefined|NaN|\{\{|^[a-z]\w+\.\w+[\w.]*$/);
    expect(unfilled.map(({ props }) => props.children)).toEqual([]);
  });
});

test('staff who follow a link to a manager’s screen land on Today', async () => {
  await openApp('Payroll', { account: sample.staff });
  expect(screen.getByText('Worked today')).toBeOnTheScreen();
});

test('an outdated app asks to be updated', async () => {
  await openApp('SignIn', { replies: { getServerStatus: { minimum_app_version: '1.10.0' } } });
  expect(screen.getByText('Please update Tallydoor')).toBeOnTheScreen();
});

test('a member whom the rules turn away sees No access, and can sign out', async () => {
  await openApp('Today', { account: sample.staff, reportFor: () => ({ status: 'denied' }) });
  expect(screen.getByText('No access')).toBeOnTheScreen();
  await tap('Sign out');
  expect(screen.getByText('Welcome back')).toBeOnTheScreen();
});

describe.each(
  'Today History Calendar Stats Pay Leave Announcements Support Board Rota Review LeaveInbox StaffList Kiosks Audit'.split(
    ' ',
  ),
)('%s', (name) => {
  const isMembership = ({ document, collection }) =>
    /^companies\/[\w-]+(\/branches|\/members\/.+)?$/.test(document ?? collection);
  const openWith = (status) =>
    openApp(name, {
      account: sample.manager,
      reportFor: (source) => (isMembership(source) ? undefined : { status }),
    });

  test.each([
    ['denied', 'No access'],
    ['offline', 'Needs a connection'],
  ])('says so when its data is %s', async (status, text) => {
    await openWith(status);
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('shows that it is loading', async () => {
    await openWith('loading');
    expect(screen.getAllByLabelText('Loading')[0]).toBeOnTheScreen();
  });
});
