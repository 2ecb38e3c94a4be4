import { Component } from 'react';
import { mdiAlertCircleOutline } from '@mdi/js';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { EmptyState } from '../../components/States';
import { showAddress } from '../../platform/addresses';
import { reportError } from '../../services/crashReports/crashReports';

/** Stands in for screens that failed to draw. The session, drafts and uploads live outside React and are not touched. */
export default class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  componentDidCatch(error) {
    reportError(error);
  }

  startOver = () => {
    // A browser would otherwise return to the screen that failed.
    showAddress();
    this.setState({ crashed: false });
  };

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen title="Team Case">
        <ScrollBody role="main">
          <EmptyState
            icon={mdiAlertCircleOutline}
            title="Something went wrong"
            message="This screen could not be shown. Your drafts and waiting uploads are safe."
            action={{ label: 'Back to cases', kind: 'primary', onPress: this.startOver }}
          />
        </ScrollBody>
      </Screen>
    );
  }
}
