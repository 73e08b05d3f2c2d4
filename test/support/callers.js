import { signIn, uniqueEmail } from '../../dev/sample/actors.js';
import { PASSWORD } from '../../dev/sample/logins.js';
import { adapters, newCompany, stranger } from './server.js';

/** One of each kind of caller, around a company whose records belong to `owner`. */
export async function everyKindOfCaller() {
  const [company, other] = await Promise.all([newCompany(), newCompany()]);
  const [owner, colleague, deactivated, demoted] = await Promise.all(
    ['staff', 'staff', 'manager', 'manager'].map((role) => company.hire({ role })),
  );
  // Both keep the tokens that they had as managers.
  await company.manager.must('deactivateMember', { id: deactivated.id, left: company.today() });
  await company.manager.must('saveMember', { ...demoted.form, role: 'staff' });
  const email = uniqueEmail();
  await adapters.auth.createUser({ email, password: PASSWORD, emailVerified: true });

  const callers = {
    signedOut: stranger(),
    newcomer: await signIn(adapters, email),
    owner,
    colleague,
    demoted,
    manager: company.manager,
    deactivated,
    otherManager: other.manager,
    kiosk: company.kiosk,
  };
  return { company, other, callers };
}
