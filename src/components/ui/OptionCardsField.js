import { useController } from 'react-hook-form';
import { Field } from './Field.js';
import { Icon } from './Icon.js';
import { Column, Row } from './Stack.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { useStyles } from '../../theme/ThemeProvider.js';

/** The field `name` of a form as side-by-side cards. `options` are `{ value, icon, label, caption, isDisabled? }`. */
export function OptionCardsField({ control, name, label, hint, options }) {
  const styles = useStyles(createStyles);
  const { field, fieldState } = useController({ control, name });
  const { value, onChange } = field;

  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <Row role="radiogroup" aria-label={label} gap="md" align="stretch" paddingTop="xs">
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              isDisabled={option.isDisabled}
              onPress={() => onChange(option.value)}
              style={[
                styles.card,
                isSelected && styles.selectedCard,
                option.isDisabled && styles.disabledCard,
              ]}
            >
              <Row justify="space-between">
                <Icon name={option.icon} color={isSelected ? 'accentText' : 'textPrimary'} />
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  color={isSelected ? 'accentText' : 'textTertiary'}
                />
              </Row>
              <Column gap="xxs">
                <Text variant="subtitle">{option.label}</Text>
                <Text variant="caption" color="textSecondary">
                  {option.caption}
                </Text>
              </Column>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const createStyles = ({ colors, tones, radii, sizes, spacing }) => ({
  card: {
    flex: 1,
    justifyContent: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.accent, backgroundColor: tones.accent.fill },
  disabledCard: { opacity: 0.5 },
});
