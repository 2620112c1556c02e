import { isTopic, TOPICS } from '@doglife/domain/boards';
import { findBreed, searchBreeds } from '@doglife/domain/breeds/breeds';
import { foldForSearch } from '@doglife/domain/text';
import { useTranslation } from 'react-i18next';
import { useBreedName, useDogs } from '@/features/dogs/use-dogs';
import { PickerField } from '@/ui/picker-field';

export const ALL_BOARDS = 'all';

export function useBoardName() {
  const { t } = useTranslation();
  const breedName = useBreedName();
  return (id: string) =>
    id === ALL_BOARDS
      ? t('community.allBoards')
      : isTopic(id)
        ? t(`community.board-${id}`)
        : breedName({ breed: id });
}

/** The boards of the owner's breeds come first, then the topics, then the other breeds. */
export function useBoardPicker() {
  const { t } = useTranslation();
  const labelOf = useBoardName();
  const ownBreeds = [...new Set(useDogs()?.map(({ breed }) => breed))].filter(findBreed);
  function search(query: string) {
    const breeds = searchBreeds(query).map(({ id }) => id);
    const topics = TOPICS.filter((id) =>
      foldForSearch(labelOf(id)).includes(foldForSearch(query.trim())),
    );
    const own = ownBreeds.filter((id) => breeds.includes(id));
    return { options: [...new Set([...own, ...topics, ...breeds])] };
  }
  return {
    label: t('community.board'),
    searchLabel: t('community.searchBoards'),
    search,
    labelOf,
    ownBreeds,
  };
}

export function BoardField(props: {
  value: string;
  error?: string;
  onChange: (boardId: string) => void;
}) {
  const { t } = useTranslation();
  return <PickerField {...useBoardPicker()} {...props} placeholder={t('community.chooseBoard')} />;
}
