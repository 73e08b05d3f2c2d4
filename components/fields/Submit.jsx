import { Button, Callout } from '../common';

/** A form's one filled button, under whatever kept it from being sent. */
export function Submit({ form, ...button }) {
  return (
    <>
      {form.error && <Callout tone="error" message={form.error} />}
      <Button kind="filled" busy={form.busy} onPress={form.submit} {...button} />
    </>
  );
}
