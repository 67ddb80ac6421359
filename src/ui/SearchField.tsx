import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';
import { SPACING } from './tokens';

export interface SearchFieldProps {
  /** Placeholder and accessibility label. */
  label: string;
  clearLabel: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  clearLabel,
  value,
  onChangeText,
  autoFocus,
  style,
}: SearchFieldProps) {
  return (
    <FieldFrame label={label} isLabelHidden style={style}>
      <Icon icon={Search} size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {value !== '' && (
        <IconButton
          icon={X}
          variant="plain"
          label={clearLabel}
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  clearButton: { marginEnd: -SPACING.md },
});
