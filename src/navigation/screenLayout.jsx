import RootErrorBoundary from '../components/feedback/RootErrorBoundary';

/** A boundary for each screen keeps the other screens, and their drafts, mounted. */
export function renderScreenLayout({ children }) {
  return <RootErrorBoundary>{children}</RootErrorBoundary>;
}
