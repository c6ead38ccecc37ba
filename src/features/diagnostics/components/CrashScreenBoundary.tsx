import { StatusBar } from 'expo-status-bar';
import { Component, type ReactNode } from 'react';
import { ActionButton, BlankSlate } from '@shared/components';
import { palette } from '@shared/design';
import { recordEvent } from '../services/diagnostics.service';

/** Stands in for a screen that threw. React has no hook for this. */
export class CrashScreenBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(): void {
    recordEvent('crash_render');
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <BlankSlate
        icon="alert-circle-outline"
        colour={palette.red}
        title="Something went wrong"
        message="Your routes, your logbook and any walk in progress are safe."
      >
        <StatusBar style="dark" />
        <ActionButton label="Try again" onPress={() => this.setState({ crashed: false })} />
      </BlankSlate>
    );
  }
}
