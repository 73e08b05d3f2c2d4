import { Button, Spinner } from '../../components/common';
import { Backdrop, Loaded } from '../../components/layout';
import { useSignOut } from '../../hooks/account/useSignOut';

export function Starting({ live }) {
  const signOut = useSignOut();
  const isStuck = ['offline', 'failed'].includes(live.status) && live.data === undefined;
  return (
    <Backdrop>
      {isStuck ? <Loaded live={live} /> : <Spinner />}
      {isStuck && <Button kind="plain" {...signOut} />}
    </Backdrop>
  );
}
