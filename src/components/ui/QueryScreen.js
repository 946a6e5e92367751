import { QueryView } from './QueryView.js';
import { ScreenLayout } from './ScreenLayout.js';

/** Like QueryView, for `children(data)` that draw the whole screen. The other states get a header with a way back. */
export function QueryScreen({ title, query, children, ...viewProps }) {
  if (query.data) {
    return children(query.data);
  }
  return (
    <ScreenLayout title={title}>
      <QueryView query={query} {...viewProps} />
    </ScreenLayout>
  );
}
