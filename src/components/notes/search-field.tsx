import type { ReactNode } from 'react';

import { IconButton } from '../ui/icon-button';
import { TextField } from '../ui/text-field';

interface Props {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ value, onChangeText }: Props): ReactNode {
  return (
    <TextField
      role="searchbox"
      label="Search notes"
      icon="search"
      iconColor="textMuted"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailingButton={
        <IconButton icon="x" iconColor="textMuted" label="Clear search" onPress={() => onChangeText('')} />
      }
    />
  );
}
