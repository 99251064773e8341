import { Component } from 'react';

import { CrashNotice } from '../components/CrashNotice';
import { reportCrash } from '../device/crashReports';

/** A screen whose crash is reported and stays inside it, so that the others keep working. */
export function crashProof(title, Guarded) {
  return class CrashProofScreen extends Component {
    state = { crashed: false };

    static getDerivedStateFromError() {
      return { crashed: true };
    }

    componentDidCatch(error, { componentStack }) {
      reportCrash(error, { screen: this.props.route.name, componentStack });
    }

    render() {
      if (!this.state.crashed) return <Guarded {...this.props} />;
      return <CrashNotice title={title} onRetry={() => this.setState({ crashed: false })} />;
    }
  };
}
