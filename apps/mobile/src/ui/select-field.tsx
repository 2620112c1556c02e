import { Labelled, useFieldStyles } from './field';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  label: string;
  value: string | null;
  placeholder: string;
  error?: string;
  onPress: () => void;
}

/** A field whose value is chosen somewhere else. */
export function SelectField({ label, value, placeholder, error, onPress }: Props) {
  const styles = useFieldStyles();
  return (
    <Labelled label={label} error={error}>
      <Touchable
        label={`${label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={[
          styles.box,
          { flexDirection: 'row', alignItems: 'center' },
          !!error && styles.invalid,
        ]}
      >
        <Text colour={value ? 'ink' : 'inkSoft'} numberOfLines={1} style={{ flex: 1 }}>
          {value ?? placeholder}
        </Text>
        <Icon name="forward" colour="inkSoft" />
      </Touchable>
    </Labelled>
  );
}
