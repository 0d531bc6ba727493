import { Component } from 'react';
import ActionButton from '../ActionButton';
import GradientScreen from '../layout/GradientScreen';
import IllustratedMessage from '../layout/IllustratedMessage';

/** Wraps the root of each screen, so that a failed query is never shown as an empty list. */
class RootErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  handleRetry = () => this.setState({ hasError: false });

  render() {
    const { children, onClose } = this.props;
    if (!this.state.hasError) {
      return children;
    }
    return (
      <GradientScreen
        footer={
          <>
            <ActionButton
              variant="inverse"
              label="Retry"
              onPress={this.handleRetry}
            />
            {onClose && (
              <ActionButton
                variant="inversePlain"
                label="Close"
                onPress={onClose}
              />
            )}
          </>
        }
      >
        <IllustratedMessage
          icon="alert-outline"
          title="Couldn't show this screen"
          message="Your saved records have not been changed. Try again, and restart the app if this keeps happening."
        />
      </GradientScreen>
    );
  }
}

export default RootErrorBoundary;
