import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Drawing, type DrawingName } from './drawing';
import { Column } from './layout';
import { Text } from './text';
import { useColours } from './theme';
import { SPACE } from './tokens';

export function EmptyState({
  drawing,
  title,
  message,
  children,
}: {
  drawing: DrawingName;
  title: string;
  message: string;
  children?: ReactNode;
}) {
  return (
    <Column gap="m" style={styles.centre}>
      <Drawing name={drawing} />
      <Text variant="title" role="heading" centred>
        {title}
      </Text>
      <Text colour="inkSoft" centred style={styles.message}>
        {message}
      </Text>
      {children}
    </Column>
  );
}

export function Loading({ message }: { message?: string }) {
  const { t } = useTranslation();
  return (
    <Column gap="m" style={styles.centre}>
      <ActivityIndicator aria-label={t('common.loading')} color={useColours().accent} />
      {!!message && <Text colour="inkSoft">{message}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xl },
  message: { maxWidth: 320, marginBottom: SPACE.xs },
});
