import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { i18n as I18n } from 'i18next';
import { Component, type ReactNode } from 'react';
import { Alert } from 'react-native';

interface RootErrorBoundaryProps {
  i18n: I18n;
  onError: (error: unknown) => void;
  children: ReactNode;
}

interface RootErrorBoundaryState {
  hasError: boolean;
}

/**
 * Catches the render errors that `CrashScreen` cannot: its own and those of the providers. React
 * Native would turn one into a native crash that contains its message. The notice is a system
 * alert, because the app's components need the providers.
 */
export class RootErrorBoundary extends Component<RootErrorBoundaryProps, RootErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): RootErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    const { i18n, onError } = this.props;
    onError(error);
    hideSplashScreen();
    Alert.alert(i18n.t('crash.title'), i18n.t('crash.message'), [
      { text: i18n.t('crash.restart'), onPress: () => this.setState({ hasError: false }) },
    ]);
  }

  render(): ReactNode {
    return this.state.hasError ? null : this.props.children;
  }
}
