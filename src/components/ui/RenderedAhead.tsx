import { Activity, Component, type ReactNode } from "react";

/** Renders a screen in spare time, unseen and with none of its effects, until it is opened. */
export class RenderedAhead extends Component<{ isOpen: boolean; children: ReactNode }> {
  state = { hasFailed: false };

  static getDerivedStateFromError = () => ({ hasFailed: true });

  render() {
    const { isOpen, children } = this.props;
    // An unseen fault must not close the screen in front. Once open, it reaches the next boundary.
    if (this.state.hasFailed && !isOpen) return null;
    return <Activity mode={isOpen ? "visible" : "hidden"}>{children}</Activity>;
  }
}
