import { Component } from 'react';
import { logger } from '../utils/logger.js';
import { CrashFallback } from './CrashFallback.js';

/** Replaces a tree that threw while rendering, and mounts it again on request. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    logger.error('Rendering failed', error);
  }

  render() {
    if (this.state.hasError) {
      return <CrashFallback onRestart={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
