import { useState } from 'react';
import { type PickerProps, PickerSheet } from './picker-sheet';
import { SelectField } from './select-field';

export function PickerField({
  placeholder,
  error,
  ...picker
}: PickerProps & { placeholder: string; error?: string }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <SelectField
        label={picker.label}
        value={picker.value ? picker.labelOf(picker.value) : null}
        placeholder={placeholder}
        error={error}
        onPress={() => setOpen(true)}
      />
      {isOpen && <PickerSheet {...picker} onClose={() => setOpen(false)} />}
    </>
  );
}
