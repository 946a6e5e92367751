import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { SwitchRow } from './SwitchRow.js';
import { SPACING } from '../../theme/themes.js';

/** The boolean field `name` of a form. The row brings its own gutter, so the form's is cancelled. */
export function SwitchField({ control, name, ...rowProps }) {
  const { value, onChange } = useController({ control, name }).field;

  return (
    <View style={{ marginHorizontal: -SPACING.gutter }}>
      <SwitchRow isOn={value} onChange={onChange} hasDivider={false} {...rowProps} />
    </View>
  );
}
