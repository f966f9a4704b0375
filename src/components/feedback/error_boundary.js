import {Component} from 'react';

/** Shows `Fallback` in place of children that failed to draw, until its `onRetry` starts them afresh. */
export default class ErrorBoundary extends Component {
  state = {failure: null};

  static getDerivedStateFromError = error => ({failure: {error}});

  retry = () => this.setState({failure: null});

  render() {
    const {Fallback, children} = this.props;
    const {failure} = this.state;
    return failure ? <Fallback {...failure} onRetry={this.retry} /> : children;
  }
}
