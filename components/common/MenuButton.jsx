import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useIsDesk } from '../../hooks/common';
import { Button } from './Button';
import { Row } from './Row';
import { Sheet } from './Sheet';

/** A button that opens a sheet of `choices`: { icon, label, onPress }. A desk shows them in a row. */
export function MenuButton({ choices, ...button }) {
  const [isOpen, setIsOpen] = useState(false);
  if (useIsDesk()) return choices.map((choice) => <Button key={choice.label} {...choice} />);

  const choose = ({ onPress }) => {
    setIsOpen(false);
    onPress();
  };
  return (
    <>
      <Button {...button} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={button.label} onClose={() => setIsOpen(false)}>
          <ScrollView>
            {choices.map((choice) => (
              <Row
                key={choice.label}
                icon={choice.icon}
                title={choice.label}
                onPress={() => choose(choice)}
              />
            ))}
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}
