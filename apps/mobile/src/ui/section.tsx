import type { ReactNode } from 'react';
import { Card } from './layout';
import { Text } from './text';

/** A titled card of a longer screen. */
export function Section({
  title,
  message,
  children,
}: {
  title: string;
  message?: string;
  children?: ReactNode;
}) {
  return (
    <Card padded gap="m">
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {!!message && (
        <Text variant="caption" colour="inkSoft">
          {message}
        </Text>
      )}
      {children}
    </Card>
  );
}
