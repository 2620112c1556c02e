import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { makeStyles } from './theme';
import { SPACE } from './tokens';
import { useAfterPaint } from './use-after-paint';

/** A screen opened by its address has nothing to go back to. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface Props {
  title?: string;
  /** Replaces the back button. Null leaves the corner empty. */
  left?: ReactNode;
  right?: ReactNode;
  /** Stays under the header while the content scrolls. */
  notice?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** The content is a list that scrolls by itself. */
  hasList?: boolean;
  /** A tab has no back button, and the tab bar keeps it clear of the home bar. */
  isTab?: boolean;
  children: ReactNode;
}

export function Screen({ title, left, right, notice, footer, hasList, isTab, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isPainted = useAfterPaint(true, !hasList);
  const back = !isTab && <IconButton icon="back" label={t('common.back')} onPress={goBack} />;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View role="main" style={{ flex: 1, paddingTop: top, paddingBottom: isTab ? 0 : bottom }}>
        <Row gap="xs" style={styles.header}>
          {left === undefined ? back : left}
          <Column grow>
            {!!title && (
              <Text
                variant={isTab ? 'title' : 'heading'}
                role="heading"
                numberOfLines={1}
                adjustsFontSizeToFit
                minimumFontScale={0.7}
                style={(isTab ?? left === null) && styles.tabTitle}
              >
                {title}
              </Text>
            )}
          </Column>
          {right}
        </Row>
        {!!notice && <View style={styles.notice}>{notice}</View>}
        {hasList ? (
          <Column grow>{isPainted && children}</Column>
        ) : (
          <ScrollView
            // A keyboard can scroll it even where it holds only text.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ paper }) => ({
  screen: { flex: 1, backgroundColor: paper },
  header: { minHeight: 56, paddingHorizontal: SPACE.s },
  tabTitle: { paddingLeft: SPACE.s },
  notice: { paddingHorizontal: SPACE.l, gap: SPACE.s, paddingBottom: SPACE.xs },
  content: { flexGrow: 1, padding: SPACE.l, paddingTop: SPACE.s, gap: 20 },
  footer: { padding: SPACE.l, paddingTop: SPACE.s, gap: SPACE.s },
}));
