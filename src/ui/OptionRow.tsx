import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Badge } from './Badge';
import { createThemedStyles } from './createThemedStyles';
import { Icon } from './Icon';
import type { IllustrationName } from './illustrations';
import { IllustrationTile } from './IllustrationTile';
import { ListRow } from './ListRow';
import { PressableScale } from './PressableScale';
import { RADII } from './tokens';

export interface Option<Value> {
  value: Value;
  title: string;
  subtitle?: string;
  illustration?: IllustrationName;
  /** A picture in place of `illustration`. */
  leading?: ReactNode;
  /** A short remark, shown as a badge at the end edge. */
  note?: string;
  isDisabled?: boolean;
}

interface OptionRowProps<Value> {
  option: Option<Value>;
  isSelected: boolean;
  onSelect: (value: Value) => void;
}

export function OptionRow<Value>({
  option,
  isSelected,
  onSelect,
}: OptionRowProps<Value>) {
  const styles = useStyles();
  const { value, title, subtitle, illustration, note, isDisabled } = option;

  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      isDisabled={isDisabled}
      hapticEffect="selection"
      onPress={() => onSelect(value)}
      style={isSelected && styles.selected}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={
          illustration ? (
            <IllustrationTile name={illustration} size={36} />
          ) : (
            option.leading
          )
        }
        trailing={
          <>
            {note ? <Badge label={note} style={styles.note} /> : null}
            {isSelected && <Icon icon={Check} color="primary" />}
          </>
        }
      />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  selected: {
    borderRadius: RADII.control,
    backgroundColor: colors.primaryContainer,
  },
  note: { maxWidth: '40%' },
}));
