import { CredentialsForm } from '../../components/account/CredentialsForm';
import { LanguageChoice } from '../../components/account/LanguageChoice';
import { Button, Row, RowPanel } from '../../components/common';
import { DoorScreen } from '../../components/layout';
import { useSignIn } from '../../hooks/account/useSignIn';
import { useGo, useWords } from '../../hooks/common';

const OTHER_WAYS_IN = { AcceptInvitation: 'mail-open', SignUp: 'business', Pair: 'qr-code' };

export function SignIn() {
  const { t } = useWords();
  const go = useGo();
  return (
    <DoorScreen title={t('account.signIn.title')} message={t('account.signIn.message')}>
      <CredentialsForm form={useSignIn()} action={t('screens.SignIn')} />
      <Button
        kind="plain"
        label={t('account.signIn.forgot')}
        onPress={() => go.to('ForgotPassword')}
      />
      <RowPanel>
        {Object.entries(OTHER_WAYS_IN).map(([name, icon]) => (
          <Row
            key={name}
            icon={icon}
            tone="accent"
            title={t(`screens.${name}`)}
            detail={t(`account.signIn.ways.${name}`)}
            onPress={() => go.to(name)}
          />
        ))}
      </RowPanel>
      <LanguageChoice />
    </DoorScreen>
  );
}
