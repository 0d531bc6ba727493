import RootErrorBoundary from '../components/feedback/RootErrorBoundary';

/** A boundary for each screen keeps the other screens, and their drafts, mounted. */
export function renderScreenLayout({ children, navigation }) {
  const onClose = navigation.canGoBack() ? () => navigation.goBack() : null;
  return <RootErrorBoundary onClose={onClose}>{children}</RootErrorBoundary>;
}
