import { type Comment, COMMENT_MAX, saveComment } from '@doglife/domain/api/community';
import { contribute } from '@doglife/journal/contribute';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useJournal } from '@/session/journal-provider';
import { type Draft, useDraft } from '@/session/use-draft';
import { Button, IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { TextField } from '@/ui/text-field';
import { useContribution } from './use-contribution';

interface Props {
  postId: string;
  edited: Comment | null;
  onDone: () => void;
}

/** Writes a comment, or edits one. After each send it starts afresh, under a new id. */
export function CommentBox({ onDone, ...props }: Props) {
  const { newId } = useJournal();
  const [id, setId] = useState(newId);
  const next = () => {
    setId(newId());
    onDone();
  };
  return <Drafted key={id} id={id} {...props} onDone={next} />;
}

function Drafted({ id, ...props }: Props & { id: string }) {
  const { edited, postId } = props;
  const draft = useDraft(`comment ${edited?.id ?? postId}`, {
    id: edited?.id ?? id,
    body: edited?.body ?? '',
  });
  return draft && <Form {...props} draft={draft} />;
}

function Form({
  postId,
  edited,
  draft,
  onDone,
}: Props & { draft: Draft<{ id: string; body: string }> }) {
  const { t } = useTranslation();
  const journal = useJournal();
  const { action, isOffline, submit, notices } = useContribution(
    draft,
    () => contribute(journal, saveComment, { ...draft.values, postId }),
    onDone,
  );
  return (
    <>
      {notices}
      <Row style={{ alignItems: 'flex-end' }}>
        <Column grow>
          <TextField
            multiline
            scrollEnabled
            label={t(edited ? 'community.editComment' : 'community.comment')}
            limit={COMMENT_MAX}
            error={action.error}
            value={draft.values.body}
            onChangeText={(body) => draft.change({ body })}
            style={{ minHeight: 50, maxHeight: 120 }}
          />
        </Column>
        {edited && (
          <IconButton
            icon="close"
            label={t('common.cancel')}
            onPress={() => void draft.discard().finally(onDone)}
          />
        )}
        <Button
          label={t('community.send')}
          busy={action.isBusy}
          disabled={isOffline}
          onPress={submit}
        />
      </Row>
    </>
  );
}
