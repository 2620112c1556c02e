import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { makeStyles } from './theme';
import { COLUMN_WIDTH, SCRIM, SPACE } from './tokens';

interface Props {
  title: string;
  onClose: () => void;
  /** Takes most of the screen, for content that scrolls by itself. */
  tall?: boolean;
  children: ReactNode;
}

/**
 * Shown while it is rendered. It rises by its own animation and closes with none, because iOS
 * cannot present a sheet while another is still fading out.
 */
export function Sheet({ title, onClose, tall, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [translateY] = useState(() => new Animated.Value(48));
  useEffect(() => {
    // The sheet does not avoid a keyboard that is already up, and would spend its first tap on it.
    Keyboard.dismiss();
    Animated.timing(translateY, {
      toValue: 0,
      duration: 160,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [translateY]);
  const padding = {
    padding: SPACE.l,
    paddingTop: 0,
    gap: SPACE.m,
    paddingBottom: SPACE.l + useSafeAreaInsets().bottom,
  };
  return (
    <Modal transparent statusBarTranslucent onRequestClose={onClose} aria-label={title}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, tall && styles.tall, { transform: [{ translateY }] }]}
        >
          <Row style={styles.header}>
            <Text variant="title" role="heading" style={{ flex: 1 }}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} colour="inkSoft" onPress={onClose} />
          </Row>
          {tall ? (
            <Column grow style={padding}>
              {children}
            </Column>
          ) : (
            <ScrollView contentContainerStyle={padding}>{children}</ScrollView>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmProps extends Pick<Props, 'title' | 'onClose'> {
  message: string;
  action: string;
  /** The way out, where "Cancel" would be unclear. */
  keep?: string;
  destructive?: boolean;
  onConfirm: () => void;
}

export function Confirm({
  title,
  message,
  action,
  keep,
  destructive,
  onConfirm,
  onClose,
}: ConfirmProps) {
  const { t } = useTranslation();
  const confirm = () => {
    onClose();
    onConfirm();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Text colour="inkSoft">{message}</Text>
      <Button large look={destructive ? 'danger' : 'primary'} label={action} onPress={confirm} />
      <Button look="plain" label={keep ?? t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}

const useStyles = makeStyles(({ card }) => ({
  backdrop: { flex: 1, backgroundColor: SCRIM },
  outside: { flex: 1, minHeight: 64 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    backgroundColor: card,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
  },
  tall: { flexBasis: '88%' },
  header: { padding: SPACE.s, paddingLeft: SPACE.l, paddingTop: SPACE.m },
}));
