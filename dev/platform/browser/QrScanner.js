import { useEffect } from 'react';
import { Text } from '../../../src/components/ui/Text.js';

/** Stands in for the camera: a code pasted into the page counts as scanned. */
export function QrScanner({ onCode }) {
  useEffect(() => {
    const handlePaste = ({ clipboardData }) => onCode(clipboardData.getData('text'));
    document.addEventListener('paste', handlePaste);
    return () => document.removeEventListener('paste', handlePaste);
  }, [onCode]);

  return (
    <Text variant="caption" color="onMedia" align="center">
      Paste a ticket code to scan it
    </Text>
  );
}
