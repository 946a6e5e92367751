import { Button } from './Button.js';
import { ListRow } from './ListRow.js';
import { Sheet } from './Sheet.js';
import { Column } from './Stack.js';
import { Text } from './Text.js';

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onResult,
}) {
  return (
    <Sheet onClose={() => onResult(false)}>
      <Column gap="gutter" hasGutter>
        <Column gap="sm">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </Column>
        <Column gap="sm">
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'accent'}
            onPress={() => onResult(true)}
          />
          {cancelLabel && <Button label={cancelLabel} variant="outline" onPress={() => onResult(false)} />}
        </Column>
      </Column>
    </Sheet>
  );
}

export function ChoiceDialog({ title, options, onResult }) {
  return (
    <Sheet onClose={() => onResult(null)}>
      <Column gap="sm">
        <Column hasGutter>
          <Text role="heading" variant="title" numberOfLines={2}>
            {title}
          </Text>
        </Column>
        <Column>
          {options.map((option, index) => (
            <ListRow
              key={index}
              icon={option.icon}
              title={option.label}
              caption={option.caption}
              isDestructive={option.isDestructive}
              hasChevron={false}
              hasDivider={index < options.length - 1}
              onPress={() => onResult(option)}
            />
          ))}
        </Column>
      </Column>
    </Sheet>
  );
}
