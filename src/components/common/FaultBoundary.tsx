import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../core';
import { Frame } from '../layout';
import { EmptyState } from './EmptyState';

interface Props {
  children: ReactNode;
  onLeave?: () => void;
}

function Fault({ onRetry, onLeave }: { onRetry: () => void; onLeave?: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Frame>
      <EmptyState
        icon={CircleAlert}
        title={t('common.fault.title')}
        hint={t('common.fault.message')}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
        {onLeave && <Button look="quiet" label={t('common.back')} onPress={onLeave} />}
      </EmptyState>
    </Frame>
  );
}

/** Keeps a screen that throws from taking the rest of the app with it. */
export class FaultBoundary extends Component<Props, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return <Fault onRetry={() => this.setState({ failed: false })} onLeave={this.props.onLeave} />;
  }
}
