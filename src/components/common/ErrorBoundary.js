import { Component } from 'react';
import Screen from '../../design/Screen.js';
import StatusView from '../../design/StatusView.js';
import { strings } from '../../i18n/strings.js';

/** Reports a render error, and remounts its children on "Try again". */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <StatusView
          icon="alert-circle-outline"
          tone="error"
          {...strings.common.crash}
          actionLabel={strings.common.tryAgain}
          onAction={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
