import { COMPACT_FONT_SCALE_LIMIT, Text } from './Text.js';

/** A top-level heading in which `accentWord`, a part of `text`, is tinted. */
export function Heading({ text, accentWord, variant = 'headingLarge', align }) {
  const [textBefore, textAfter] = text.split(accentWord);
  const textProps = { variant, maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT };

  return (
    <Text {...textProps} role="heading" align={align}>
      {textBefore}
      <Text {...textProps} color="accentText">
        {accentWord}
      </Text>
      {textAfter}
    </Text>
  );
}
