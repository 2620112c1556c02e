import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { makeStyles } from './theme';
import { RADIUS, SPACE } from './tokens';
import { useAnnouncement } from './use-announcement';

interface Props {
  icon: IconName;
  text: string;
  isProblem?: boolean;
}

/** A small state, beside what it describes. */
export function Badge({ icon, text, isProblem }: Props) {
  const colour = isProblem ? 'danger' : 'inkSoft';
  return (
    <Row gap="xs" style={useStyles().badge}>
      <Icon name={icon} size={13} colour={colour} />
      <Text variant="small" colour={colour}>
        {text}
      </Text>
    </Row>
  );
}

/** Says what happened, and offers what to do next. */
export function Banner({
  icon,
  text,
  isProblem,
  action,
}: Props & { action?: { label: string; onPress: () => void } }) {
  const colour = isProblem ? 'danger' : 'inkSoft';
  // Failures and ticks answer something that the owner has just done.
  useAnnouncement(isProblem || icon === 'check' ? text : undefined);
  return (
    <Row style={useStyles().banner}>
      <Icon name={icon} size={18} colour={colour} />
      <Text
        variant="caption"
        colour={colour}
        role={isProblem ? 'alert' : 'status'}
        style={{ flex: 1, paddingVertical: SPACE.m }}
      >
        {text}
      </Text>
      {action && <Button look="plain" style={{ maxWidth: '45%' }} {...action} />}
    </Row>
  );
}

export function ErrorBanner({ text }: { text: string | undefined }) {
  return text ? <Banner icon="alert" text={text} isProblem /> : null;
}

const useStyles = makeStyles(({ wash }) => ({
  badge: {
    backgroundColor: wash,
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACE.s,
    paddingVertical: 3,
  },
  banner: { backgroundColor: wash, borderRadius: RADIUS.field, paddingHorizontal: SPACE.m },
}));
