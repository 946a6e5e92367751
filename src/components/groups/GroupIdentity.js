import { useTheme } from '../../theme/ThemeProvider.js';
import { Avatar } from '../ui/Avatar.js';
import { Badge } from '../ui/Badge.js';

export function GroupAvatar({ group, size }) {
  const { radii } = useTheme();
  return (
    <Avatar
      user={group && { id: group.id, displayName: group.name }}
      size={size}
      style={{ borderRadius: radii.thumbnail }}
    />
  );
}

export function PrivacyBadge({ privacy }) {
  return privacy === 'private' ? (
    <Badge tone="warning" icon="lock-closed-outline" label="Private" />
  ) : (
    <Badge label="Public" />
  );
}
