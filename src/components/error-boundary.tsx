import { Component, type ReactNode } from 'react';

import { i18n } from '../locales/i18n';
import { EmptyState } from './empty-state';
import { Screen } from './screen';

/** Shows a recovery screen after a render error. Playback and stored data are unaffected. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen hasBottomInset>
        <EmptyState
          icon="cloud-drizzle"
          title={i18n.t('renderError.title')}
          message={i18n.t('renderError.message')}
          action={{
            label: i18n.t('renderError.action'),
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </Screen>
    );
  }
}
