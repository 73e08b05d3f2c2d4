import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useWords } from '../../hooks/common';
import { Button, Sheet, Stack, Tappable } from '../common';
import { ChosenValue, useFieldBox } from './Field';

export function PickerBox({ label, text, icon, error, style, onPress }) {
  const { t } = useWords();
  const spoken = `${label}, ${text || t('common.choose')}`;
  return (
    <Tappable label={spoken} onPress={onPress} style={[useFieldBox({ error }), style]}>
      <ChosenValue text={text} icon={icon} />
    </Tappable>
  );
}

/** The pickers of iOS are plain views, so they get a sheet to open in. */
export function PickerSheet({ onDone, children, ...box }) {
  const { t } = useWords();
  const [isOpen, setIsOpen] = useState(false);

  function finish() {
    onDone?.();
    setIsOpen(false);
  }

  return (
    <>
      <PickerBox {...box} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={box.label} onClose={() => setIsOpen(false)}>
          <ScrollView>
            <Stack pad="lg" gap="md">
              {children}
              <Button kind="filled" label={t('common.done')} onPress={finish} />
            </Stack>
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}
