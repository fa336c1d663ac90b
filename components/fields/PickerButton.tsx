import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { Field, inputBox, type FieldProps } from '@/components/ui/Field';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';

export const NOTHING_CHOSEN = 'Choose';

interface ButtonProps extends FieldProps {
  icon: IconName;
  text: string | undefined;
  onPress(): void;
}

/** A field that opens a picker. */
export function PickerButton({ icon, text, onPress, ...field }: ButtonProps): ReactElement {
  function open(): void {
    Keyboard.dismiss();
    onPress();
  }
  return (
    <Field {...field}>
      <Touchable aria-label={field.label} aria-valuetext={text || 'Not chosen'} onPress={open} style={inputBox(field)}>
        <Text muted={!text} style={styles.text}>
          {text || NOTHING_CHOSEN}
        </Text>
        <Icon name={icon} size={18} color={colors.secondaryText} />
      </Touchable>
    </Field>
  );
}

interface DialogProps {
  title: string;
  onDone(): void;
  onClose(): void;
  children: ReactNode;
}

/** An iOS wheel reports nothing while it stays on its first value, so Done takes whatever it shows. */
export function WheelDialog({ title, onDone, onClose, children }: DialogProps): ReactElement {
  function finish(): void {
    onDone();
    onClose();
  }
  return (
    <Dialog title={title} onClose={onClose}>
      {children}
      <ButtonRow>
        <Button label="Cancel" variant="secondary" compact onPress={onClose} />
        <Button label="Done" compact onPress={finish} />
      </ButtonRow>
    </Dialog>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
