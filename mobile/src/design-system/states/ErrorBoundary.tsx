import { Component, type PropsWithChildren } from 'react';
import { i18n } from '../../i18n';
import { CenteredPage } from '../layout/Page';
import { EmptyState } from './EmptyState';

export class ErrorBoundary extends Component<
  PropsWithChildren<{ onError: () => void }>,
  { hasError: boolean }
> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch() {
    this.props.onError();
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <CenteredPage>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={i18n.t('states.crashTitle')}
          message={i18n.t('states.crashMessage')}
          action={{
            label: i18n.t('actions.retry'),
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </CenteredPage>
    );
  }
}
