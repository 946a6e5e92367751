import { useTheme } from '../../../src/theme/ThemeProvider.js';

export function DateTimeInput({ mode, label, value, onChange }) {
  const { name: colorScheme, colors, sizes, typography } = useTheme();
  const style = {
    colorScheme,
    minWidth: 0,
    height: sizes.touchTarget,
    padding: 0,
    border: 0,
    borderBottom: `1px solid ${colors.inputBorder}`,
    background: 'none',
    color: colors.textPrimary,
    font: `${typography.body.fontSize}px ${typography.body.fontFamily}`,
  };
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={style}
    />
  );
}
