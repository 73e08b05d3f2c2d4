// A session's stage decides which screens exist. The first of each is where it starts.
import { AcceptInvitation } from '../screens/auth/AcceptInvitation';
import { ConfirmEmail } from '../screens/auth/ConfirmEmail';
import { CreateCompany } from '../screens/auth/CreateCompany';
import { ForgotPassword } from '../screens/auth/ForgotPassword';
import { ShutOut } from '../screens/auth/ShutOut';
import { SignIn } from '../screens/auth/SignIn';
import { SignUp } from '../screens/auth/SignUp';
import { UpdateNeeded } from '../screens/auth/UpdateNeeded';
import { Pair } from '../screens/kiosk/Pair';
import { QrDisplay } from '../screens/kiosk/QrDisplay';
import * as managerScreens from '../screens/manager';
import * as memberScreens from '../screens/staff';
import { DeleteLogin } from '../screens/staff/DeleteLogin';

const WAYS_IN = { SignIn, SignUp, ForgotPassword, AcceptInvitation };

const SCREENS_BY_STAGE = {
  outdated: { UpdateNeeded },
  signedOut: { ...WAYS_IN, Pair },
  unpaired: { Pair, ...WAYS_IN },
  unconfirmed: { ConfirmEmail },
  withoutCompany: { CreateCompany, DeleteLogin },
  shutOut: { ShutOut, CreateCompany, DeleteLogin },
  kiosk: { QrDisplay },
  member: memberScreens,
};

export const screensFor = (stage, isManager) => ({
  ...SCREENS_BY_STAGE[stage],
  ...(stage === 'member' && isManager && managerScreens),
});
