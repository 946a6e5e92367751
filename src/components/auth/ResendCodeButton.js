import { SECOND_MS } from '@rambla/domain';
import { useState } from 'react';
import { useResendSignInCode } from '../../hooks/auth/useSignIn.js';
import { useNow } from '../../hooks/useNow.js';
import { formatCountdown } from '../../utils/formatTime.js';
import { Text } from '../ui/Text.js';
import { TextButton } from '../ui/TextButton.js';

const RESEND_DELAY_MS = 30 * SECOND_MS;

export function ResendCodeButton({ email, onResent }) {
  const resendCode = useResendSignInCode();
  const now = useNow(SECOND_MS);
  const [sentAt, setSentAt] = useState(now);
  const remainingMs = Math.min(sentAt + RESEND_DELAY_MS - now, RESEND_DELAY_MS);

  function handleResent() {
    setSentAt(Date.now());
    onResent();
  }

  if (remainingMs > 0) {
    return (
      <Text variant="caption" color="textSecondary" isTabular>
        Resend code in {formatCountdown(remainingMs)}
      </Text>
    );
  }
  return (
    <TextButton
      label="Resend code"
      isDisabled={resendCode.isPending}
      onPress={() => resendCode.mutate({ email }, { onSuccess: handleResent })}
    />
  );
}
