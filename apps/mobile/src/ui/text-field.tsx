import { countCharacters } from '@doglife/domain/text';
import { TextInput, type TextInputProps } from 'react-native';
import { Labelled, useFieldStyles } from './field';
import { Text } from './text';
import { useColours } from './theme';

interface Props extends TextInputProps {
  label: string;
  value: string;
  /** Shown as a counter and checked at save. Cutting text while it is typed breaks Hangul input. */
  limit?: number;
  hint?: string;
  error?: string;
}

export function TextField({ label, limit, hint, error, style, ...props }: Props) {
  const styles = useFieldStyles();
  const { inkSoft, accent } = useColours();
  const count = limit ? countCharacters(props.value) : 0;
  const counter = limit && count > 0 && (
    <Text
      variant="small"
      colour={count > limit ? 'danger' : 'inkSoft'}
    >{`${count} / ${limit}`}</Text>
  );
  return (
    <Labelled label={label} hint={hint} error={error} aside={counter}>
      <TextInput
        aria-label={label}
        placeholderTextColor={inkSoft}
        selectionColor={accent}
        // iOS keeps the caret above the keyboard by scrolling the form, unless the field itself scrolls.
        scrollEnabled={false}
        style={[
          styles.box,
          styles.text,
          props.multiline && { minHeight: 132, textAlignVertical: 'top' },
          !!error && styles.invalid,
          style,
        ]}
        {...props}
      />
    </Labelled>
  );
}
