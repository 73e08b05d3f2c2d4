import { useCallback, useState } from 'react';
import { ScrollView } from 'react-native';
import { ConfirmContext, useWords } from '../../hooks/common';
import { Button, Sheet, Stack, Text } from '../common';

export function ConfirmHost({ children }) {
  const { t } = useWords();
  const [open, setOpen] = useState(null);
  const confirm = useCallback(
    (question) => new Promise((resolve) => setOpen({ ...question, resolve })),
    [],
  );

  function answer(isYes) {
    setOpen(null);
    open.resolve(isYes);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && (
        <Sheet title={open.title} onClose={() => answer(false)}>
          <ScrollView>
            <Stack pad="lg" gap="md" style={{ paddingTop: 0 }}>
              <Text color="secondary">{open.message}</Text>
              <Button kind="filled" label={open.action} onPress={() => answer(true)} />
              <Button label={t('common.notNow')} onPress={() => answer(false)} />
            </Stack>
          </ScrollView>
        </Sheet>
      )}
    </ConfirmContext>
  );
}
