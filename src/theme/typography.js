const REGULAR = 'Geist_400Regular';
const SEMIBOLD = 'Geist_600SemiBold';
const BOLD = 'Geist_700Bold';
const MONOSPACE = 'GeistMono_500Medium';

export const TYPOGRAPHY = {
  headingLarge: { fontFamily: BOLD, fontSize: 34, lineHeight: 38, letterSpacing: -0.68 },
  heading: { fontFamily: BOLD, fontSize: 26, lineHeight: 30, letterSpacing: -0.52 },
  title: { fontFamily: BOLD, fontSize: 20, lineHeight: 25, letterSpacing: -0.2 },
  subtitle: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 22 },
  input: { fontFamily: REGULAR, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: REGULAR, fontSize: 11, lineHeight: 15 },
  footnoteStrong: { fontFamily: SEMIBOLD, fontSize: 11, lineHeight: 15 },
  code: { fontFamily: MONOSPACE, fontSize: 17, lineHeight: 22, letterSpacing: 1 },
  label: {
    fontFamily: MONOSPACE,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.88,
    textTransform: 'uppercase',
  },

  // The venue display's canvas is 540 points high, so these are twice as many pixels at 1080p.
  displayFigure: { fontFamily: BOLD, fontSize: 104, lineHeight: 108, letterSpacing: -3 },
  displayHeading: { fontFamily: BOLD, fontSize: 60, lineHeight: 66, letterSpacing: -1.2 },
  displayBody: { fontFamily: REGULAR, fontSize: 23, lineHeight: 32 },
  displayLabel: {
    fontFamily: MONOSPACE,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: 1.36,
    textTransform: 'uppercase',
  },
};
