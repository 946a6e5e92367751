import { EmptyView } from '../components/ui/EmptyView.js';
import { ScreenLayout } from '../components/ui/ScreenLayout.js';

export function CrashScreen({ resetErrorBoundary }) {
  return (
    <ScreenLayout header={null}>
      <EmptyView
        icon="alert-circle-outline"
        tone="danger"
        title="Something went wrong"
        message="Rambla ran into a problem. Everything you saved is still there."
        action={{ label: 'Start again', onPress: resetErrorBoundary }}
      />
    </ScreenLayout>
  );
}
