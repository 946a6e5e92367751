import { View } from 'react-native';
import { SPACING } from '../../theme/themes.js';

// `gap` and `paddingTop` name spacing tokens. `isFlexible` takes the free space of the parent.

function Stack({ layoutStyle, gap, paddingTop, isFlexible, hasGutter, style, ...viewProps }) {
  const ownStyle = [
    layoutStyle,
    { gap: SPACING[gap], paddingTop: SPACING[paddingTop] },
    isFlexible && { flex: 1 },
    hasGutter && { paddingHorizontal: SPACING.gutter },
  ];
  return <View style={[ownStyle, style]} {...viewProps} />;
}

export function Column({ align, ...stackProps }) {
  return <Stack layoutStyle={{ alignItems: align }} {...stackProps} />;
}

export function Row({ align = 'center', justify, isWrapping, ...stackProps }) {
  const layoutStyle = {
    flexDirection: 'row',
    alignItems: align,
    justifyContent: justify,
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
  };
  return <Stack layoutStyle={layoutStyle} {...stackProps} />;
}
