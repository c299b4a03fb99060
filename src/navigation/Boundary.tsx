import {Component, type ContextType, type PropsWithChildren} from 'react';
import {DeviceContext} from '@core/device/context';
import {BrokenScreen} from '@features/session';

/** Confines an error in rendering to its children, so that the rest of the app goes on. */
export class Boundary extends Component<PropsWithChildren<{name: string}>> {
  static override contextType = DeviceContext;
  override state = {isBroken: false};

  static getDerivedStateFromError() {
    return {isBroken: true};
  }

  override componentDidCatch(thrown: unknown) {
    const device = this.context as ContextType<typeof DeviceContext>;
    device?.crashes.report(`render.${this.props.name}`, thrown);
  }

  override render() {
    return this.state.isBroken ? (
      <BrokenScreen onRetry={() => this.setState({isBroken: false})} />
    ) : (
      this.props.children
    );
  }
}

/** A navigator's `screenLayout`. */
export const withBoundary = ({
  route,
  children,
}: PropsWithChildren<{route: {name: string}}>) => (
  <Boundary name={route.name}>{children}</Boundary>
);
