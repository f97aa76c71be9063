import { Component, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { goBack } from '@/components/ui/Header';

import { DeadEnd } from './DeadEnd';

export function CrashScreen({ retry, children }: { retry(): void; children?: ReactNode }) {
  return (
    <DeadEnd
      icon="bandage-outline"
      tone="bad"
      title="This screen stopped working"
      message="Everything that you sent or saved is safe."
    >
      <Button label="Retry" icon="refresh" onPress={retry} />
      {children}
    </DeadEnd>
  );
}

/** A screen that crashes takes no other down. */
export class CrashBoundary extends Component<{ children: ReactNode }> {
  state = { crashed: false };
  static getDerivedStateFromError = () => ({ crashed: true });

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <CrashScreen retry={() => this.setState({ crashed: false })}>
        <Button label="Go back" variant="secondary" onPress={goBack} />
      </CrashScreen>
    );
  }
}
