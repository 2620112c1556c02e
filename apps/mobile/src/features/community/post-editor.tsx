import {
  BODY_MAX,
  POST_PHOTOS_MAX,
  type PostFields,
  savePost,
  TITLE_MAX,
} from '@doglife/domain/api/community';
import { contribute } from '@doglife/journal/contribute';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeptDogs } from '@/features/dogs/use-dogs';
import { PhotosField } from '@/features/photos/photos-field';
import { useDraftPicker } from '@/features/photos/use-photo-picker';
import { WithRemote } from '@/features/shell/with-remote';
import { useJournal } from '@/session/journal-provider';
import { type Draft, useDraft } from '@/session/use-draft';
import { Choice } from '@/ui/chip';
import { EditorScreen } from '@/ui/editor-screen';
import { goBack } from '@/ui/screen';
import { TextField } from '@/ui/text-field';
import { BoardField } from './board-field';
import { usePost } from './post-screen';
import { useContribution } from './use-contribution';

type Values = PostFields & { id: string; dogId: string | null };

export function NewPostScreen() {
  const { board = '' } = useLocalSearchParams<{ board?: string }>();
  const [id] = useState(useJournal().newId);
  return (
    <PostEditor
      isNew
      initial={{ id, boardId: board, title: '', body: '', photos: [], dogId: null }}
    />
  );
}

export const EditPostScreen = () => (
  <WithRemote remote={usePost()}>
    {(post) => <PostEditor initial={{ ...post, dogId: post.dog?.id ?? null }} />}
  </WithRemote>
);

function PostEditor({ initial, isNew }: { initial: Values; isNew?: boolean }) {
  const draft = useDraft(`post ${isNew ? 'new' : initial.id}`, initial);
  return draft && <PostForm draft={draft} isNew={isNew} />;
}

function PostForm({ draft, isNew }: { draft: Draft<Values>; isNew?: boolean }) {
  const { t } = useTranslation();
  const journal = useJournal();
  const { values, change } = draft;
  const dogs = useKeptDogs()?.filter(({ visibility }) => visibility !== 'private') ?? [];
  const picker = useDraftPicker(draft, POST_PHOTOS_MAX);
  const { action, isOffline, submit, notices } = useContribution(
    draft,
    () => contribute(journal, savePost, values),
    (id) => (isNew ? router.replace(`/posts/${id}`) : goBack()),
  );
  return (
    <EditorScreen
      keepsDraft={isOffline}
      title={t(isNew ? 'community.write' : 'community.editPost')}
      draft={draft}
      action={action}
      isWaiting={picker.isBusy || isOffline}
      onSave={submit}
    >
      {notices}
      <BoardField
        value={values.boardId}
        error={action.errorOf('boardId')}
        onChange={(boardId) => change({ boardId })}
      />
      <TextField
        label={t('community.title')}
        limit={TITLE_MAX}
        error={action.errorOf('title')}
        value={values.title}
        onChangeText={(title) => change({ title })}
      />
      <TextField
        multiline
        label={t('community.body')}
        limit={BODY_MAX}
        error={action.errorOf('body')}
        value={values.body}
        onChangeText={(body) => change({ body })}
        style={{ minHeight: 200 }}
      />
      <PhotosField
        photos={values.photos}
        picker={picker}
        onChange={(photos) => change({ photos })}
      />
      {dogs.length > 0 && (
        <Choice
          label={t('community.aboutDog')}
          hint={t('community.aboutDogHint')}
          options={['', ...dogs.map(({ id }) => id)]}
          labelOf={(option) => dogs.find(({ id }) => id === option)?.name ?? t('community.noDog')}
          value={values.dogId ?? ''}
          onChange={(option) => change({ dogId: option || null })}
        />
      )}
    </EditorScreen>
  );
}
