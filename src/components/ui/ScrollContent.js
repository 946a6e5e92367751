import { useState } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenFooter } from './ScreenFooter.js';
import { SPACING } from '../../theme/themes.js';

// Room below the focused field for its error message and for a button that follows it.
const FIELD_CLEARANCE = 100;

/** The scrolling body of a screen. The focused field and the pinned `footer` stay above the keyboard. */
export function ScrollContent({ footer, children }) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={Math.max(FIELD_CLEARANCE, footerHeight + SPACING.xxl)}
        extraKeyboardSpace={footer ? -bottom : 0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: (footer ? 0 : bottom) + SPACING.gutter }}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <ScreenFooter onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      )}
    </>
  );
}
