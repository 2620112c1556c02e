import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { IconButton } from './button';
import { Icon } from './icon';
import { makeStyles, useColours } from './theme';
import { RADIUS, TOUCH } from './tokens';

interface Props {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { inkSoft, accent } = useColours();
  return (
    <View style={styles.box}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={inkSoft}
        selectionColor={accent}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      <View style={styles.glass}>
        <Icon name="search" size={19} colour="inkSoft" />
      </View>
      {!!value && (
        <IconButton
          icon="close"
          colour="inkSoft"
          label={t('common.clear')}
          style={styles.clear}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ wash, ink }) => ({
  box: { justifyContent: 'center' },
  input: {
    minHeight: TOUCH,
    paddingHorizontal: TOUCH - 2,
    borderRadius: RADIUS.pill,
    backgroundColor: wash,
    fontSize: 17,
    color: ink,
  },
  glass: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
