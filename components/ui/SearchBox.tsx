import type { ReactElement } from 'react';
import { colors } from '@/constants/theme';
import { MAX_LENGTH } from '@/domain/common/limits';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface Props {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchBox({ label, value, onChangeText }: Props): ReactElement {
  const clear = (): void => onChangeText('');
  return (
    <TextField
      {...{ label, value, onChangeText }}
      hideLabel
      placeholder={label}
      icon="search-outline"
      returnKeyType="search"
      autoCorrect={false}
      maxLength={MAX_LENGTH.search}
      trailing={
        value ? (
          <IconButton icon="close-circle" label="Clear search" color={colors.secondaryText} onPress={clear} />
        ) : null
      }
    />
  );
}
