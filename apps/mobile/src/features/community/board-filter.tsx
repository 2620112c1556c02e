import { TOPICS } from '@doglife/domain/boards';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { ChipStrip } from '@/ui/chip';
import { PickerSheet } from '@/ui/picker-sheet';
import { ALL_BOARDS, useBoardPicker } from './board-field';

/** The topics and the owner's breeds are a tap away, and every other breed is in a sheet. */
export function BoardFilter(props: { value: string; onChange: (boardId: string) => void }) {
  const { t } = useTranslation();
  const { ownBreeds, ...picker } = useBoardPicker();
  const [isPicking, setPicking] = useState(false);
  const usual = [ALL_BOARDS, ...ownBreeds, ...TOPICS];
  return (
    <>
      <ChipStrip
        {...props}
        label={picker.label}
        options={usual.includes(props.value) ? usual : [props.value, ...usual]}
        labelOf={picker.labelOf}
        leading={
          <Button
            look="secondary"
            icon="list"
            label={t('community.boards')}
            onPress={() => setPicking(true)}
          />
        }
      />
      {isPicking && <PickerSheet {...picker} {...props} onClose={() => setPicking(false)} />}
    </>
  );
}
