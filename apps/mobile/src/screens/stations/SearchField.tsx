import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import { Icon } from '../../components/base/Icon';
import { IconButton } from '../../components/base/IconButton';
import { Row } from '../../components/base/Row';
import { useIsOnline } from '../../hooks/useIsOnline';
import { MIN_TOUCH_SIZE } from '../../theme/sizes';
import { useTheme } from '../../theme/useTheme';

const MAX_TEXT_LENGTH = 80;

interface SearchFieldProps {
  text: string;
  onChangeText: (text: string) => void;
  autoFocus: boolean;
}

export function SearchField({ text, onChangeText, autoFocus }: SearchFieldProps): ReactNode {
  const { colors, textVariants } = useTheme();
  const isOnline = useIsOnline();
  return (
    <Row
      margin="m"
      marginBottom="none"
      paddingLeft="m"
      gap="s"
      borderRadius="m"
      backgroundColor="surface"
    >
      <Icon name={isOnline ? 'search' : 'wifi-off'} />
      <TextInput
        aria-label="Search stations"
        placeholder={isOnline ? 'Station, stop or code' : 'Search needs a connection'}
        placeholderTextColor={colors.textMuted}
        value={text}
        onChangeText={onChangeText}
        editable={isOnline}
        maxLength={MAX_TEXT_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={{
          flex: 1,
          minWidth: 0,
          minHeight: MIN_TOUCH_SIZE,
          color: colors.text,
          fontSize: textVariants.defaults.fontSize,
        }}
      />
      {text !== '' && <IconButton icon="x" label="Clear search" onPress={() => onChangeText('')} />}
    </Row>
  );
}
