import { savePlace } from '@doglife/domain/api/places';
import type { Position } from '@doglife/domain/geo/position';
import {
  ADDRESS_MAX,
  Category,
  isSamePlace,
  PLACE_NAME_MAX,
  PlaceFields,
  UNKNOWN_RULES,
} from '@doglife/domain/places/place';
import { contribute } from '@doglife/journal/contribute';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useContribution } from '@/features/community/use-contribution';
import { PhotosField } from '@/features/photos/photos-field';
import { useDraftPicker } from '@/features/photos/use-photo-picker';
import { WithRemote } from '@/features/shell/with-remote';
import { useJournal } from '@/session/journal-provider';
import { type Draft, useDraft } from '@/session/use-draft';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/chip';
import { EditorScreen } from '@/ui/editor-screen';
import { Labelled } from '@/ui/field';
import { Card } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { RouteMap } from '@/ui/map/map';
import { goBack } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { RuleFields } from './rule-fields';
import { DEFAULT_CENTRE, usePlace, usePlacesAround, usePosition } from './use-places';

/** The pin starts unset, so that nobody publishes where they are standing by accident. */
type Values = Omit<PlaceFields, 'category' | 'lat' | 'lng'> & {
  id: string;
  category: Category | null;
  pin: Position | null;
};

export function NewPlaceScreen() {
  const [id] = useState(useJournal().newId);
  return (
    <PlaceEditor
      isNew
      initial={{
        ...UNKNOWN_RULES,
        id,
        name: '',
        address: '',
        category: null,
        pin: null,
        photos: [],
      }}
    />
  );
}

export const EditPlaceScreen = () => (
  <WithRemote remote={usePlace()}>
    {(place) => <PlaceEditor initial={{ ...place, pin: { lat: place.lat, lng: place.lng } }} />}
  </WithRemote>
);

function PlaceEditor({ initial, isNew }: { initial: Values; isNew?: boolean }) {
  const draft = useDraft(`place ${isNew ? 'new' : initial.id}`, initial);
  return draft && <PlaceForm draft={draft} isNew={isNew} />;
}

function PlaceForm({ draft, isNew }: { draft: Draft<Values>; isNew?: boolean }) {
  const { t } = useTranslation();
  const journal = useJournal();
  const position = usePosition();
  const { values, change } = draft;
  const { pin } = values;
  const [firstPin] = useState(pin);
  const [isAsking, setAsking] = useState(false);
  const picker = useDraftPicker(draft, 1);
  // What is missing is for the schema to refuse, in the form's order.
  const input = {
    ...values,
    category: values.category as Category,
    lat: pin?.lat ?? NaN,
    lng: pin?.lng ?? NaN,
  };
  const { action, isOffline, submit, notices } = useContribution(
    draft,
    () => contribute(journal, savePlace, input),
    (id) => (isNew ? router.replace(`/places/${id}`) : goBack()),
  );
  const { places } = usePlacesAround(pin ?? undefined, 1);
  const same = places?.filter((place) => place.id !== values.id && isSamePlace(place, input)) ?? [];

  const publish = () => {
    setAsking(false);
    submit();
  };
  const openInstead = (id: string) => {
    setAsking(false);
    void draft.discard().finally(() => router.replace(`/places/${id}`));
  };
  return (
    <EditorScreen
      keepsDraft={isOffline}
      title={t(isNew ? 'places.add' : 'places.edit')}
      draft={draft}
      action={action}
      isWaiting={picker.isBusy || isOffline || (!!pin && !places)}
      onSave={v.is(PlaceFields, input) ? () => setAsking(true) : submit}
    >
      {notices}
      <TextField
        label={t('places.name')}
        limit={PLACE_NAME_MAX}
        error={action.errorOf('name')}
        value={values.name}
        onChangeText={(name) => change({ name })}
      />
      <Choice
        label={t('places.category')}
        options={Category.options}
        labelOf={(option) => t(`places.category-${option}`)}
        error={action.errorOf('category')}
        value={values.category}
        onChange={(category) => change({ category })}
      />
      <Labelled
        label={t('places.point')}
        hint={t('places.pointHint')}
        error={action.errorOf('lat')}
      >
        <Card style={{ height: 220 }}>
          <RouteMap
            label={t('places.point')}
            lines={[]}
            around={{ at: firstPin ?? position ?? DEFAULT_CENTRE, spanM: 600 }}
            pins={pin ? [{ at: pin, text: values.name || '?' }] : []}
            onPick={(pin) => change({ pin })}
          />
        </Card>
        {position && (
          <Button
            look="secondary"
            icon="directions"
            label={t('places.here')}
            onPress={() => change({ pin: position })}
          />
        )}
      </Labelled>
      <TextField
        label={t('places.address')}
        limit={ADDRESS_MAX}
        error={action.errorOf('address')}
        value={values.address}
        onChangeText={(address) => change({ address })}
      />
      <RuleFields rules={values} onChange={change} />
      <PhotosField
        photos={values.photos}
        picker={picker}
        onChange={(photos) => change({ photos })}
      />
      {isAsking && (
        <Sheet
          title={t(same.length > 0 ? 'places.sameTitle' : 'places.publicTitle')}
          onClose={() => setAsking(false)}
        >
          {same.map((place) => (
            <ListRow
              key={place.id}
              title={place.name}
              detail={place.address || t(`places.category-${place.category}`)}
              onPress={() => openInstead(place.id)}
            />
          ))}
          <Text colour="inkSoft">{t('places.publicMessage')}</Text>
          <Button
            large
            look={same.length > 0 ? 'secondary' : 'primary'}
            label={t(same.length > 0 ? 'places.addAnyway' : 'places.publish')}
            onPress={publish}
          />
        </Sheet>
      )}
    </EditorScreen>
  );
}
