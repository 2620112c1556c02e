import type { ReactNode } from 'react';
import { Column, Row } from './layout';
import { Text } from './text';
import { makeStyles } from './theme';
import { RADIUS, SPACE } from './tokens';
import { useAnnouncement } from './use-announcement';

/** A form field's name above it, and its error or hint below. */
export function Labelled({
  label,
  hint,
  error,
  aside,
  children,
}: {
  label: string;
  hint?: string;
  error?: string;
  aside?: ReactNode;
  children: ReactNode;
}) {
  useAnnouncement(error);
  return (
    <Column gap="s">
      <Row style={{ justifyContent: 'space-between' }}>
        <Text variant="small" colour="inkSoft">
          {label}
        </Text>
        {aside}
      </Row>
      {children}
      {!!(error ?? hint) && (
        <Text
          variant="caption"
          colour={error ? 'danger' : 'inkSoft'}
          role={error ? 'alert' : undefined}
        >
          {error ?? hint}
        </Text>
      )}
    </Column>
  );
}

export const useFieldStyles = makeStyles(({ card, line, ink, danger }) => ({
  box: {
    minHeight: 50,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: line,
    backgroundColor: card,
  },
  text: { fontSize: 17, color: ink },
  invalid: { borderColor: danger },
}));
