import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { eraseStoredCache } from '@/api/queryPersistence';
import { EmptyView, Screen } from '@/components/ui';
import { ServicesContext } from '@/context/ServicesContext';

function CrashScreen({ onRestart }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyView
        icon="alert-circle-outline"
        iconTint="tintPink"
        title={t('crash.title')}
        message={t('crash.message')}
        actionLabel={t('crash.restart')}
        onAction={onRestart}
      />
    </Screen>
  );
}

/** Reports a rendering error and replaces `children` with a screen that mounts them again. */
export class ErrorBoundary extends Component {
  static contextType = ServicesContext;

  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.context.crashReporter.recordError(error);
  }

  // A cached reply that caused the error would cause it again before it could be refetched.
  restartApp = async () => {
    await eraseStoredCache().catch(this.context.crashReporter.recordError);
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={this.restartApp} />;
  }
}
