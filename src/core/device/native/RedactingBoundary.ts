import {Component, type PropsWithChildren} from 'react';
import {redactError} from './redactError';

interface State {
  error?: Error;
}

/**
 * An error in rendering skips the global handler, and becomes a native crash
 * that carries its message. This throws it on with the message gone.
 */
export class RedactingBoundary extends Component<PropsWithChildren, State> {
  override state: State = {};

  static getDerivedStateFromError(thrown: unknown): State {
    return {error: redactError(thrown)};
  }

  override render() {
    if (this.state.error) {
      throw this.state.error;
    }
    return this.props.children;
  }
}
