import { Switch } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import { useColours } from './theme';
import { LIGHT, TOUCH } from './tokens';

export function SwitchRow({
  label,
  value,
  onChange,
}: {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}) {
  const { accent, inkSoft } = useColours();
  return (
    <Row style={{ minHeight: TOUCH, justifyContent: 'space-between' }}>
      <Text>{label}</Text>
      <Switch
        // A phone's switch ignores `aria-label`, and on iOS keeps to the top of its row.
        accessibilityLabel={label}
        style={{ alignSelf: 'center' }}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: accent, false: inkSoft }}
        thumbColor={LIGHT.card}
      />
    </Row>
  );
}
