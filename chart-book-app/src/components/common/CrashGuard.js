import { Component } from 'react';
import Trouble from './Trouble.js';

export default class CrashGuard extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  handleRetry = () => this.setState({ hasCrashed: false });

  render() {
    return this.state.hasCrashed ? (
      <Trouble kind="crash" onRetry={this.handleRetry} />
    ) : (
      this.props.children
    );
  }
}
