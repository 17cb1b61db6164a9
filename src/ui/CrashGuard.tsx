import { Component, type ComponentType, type ReactNode } from 'react'
import { asFailure, type Failure } from '@/lib/failure'
import { Button } from './Button'
import { EmptyState } from './EmptyState'

interface Props {
  /** What the message about a crash stands in. */
  Frame: ComponentType<{ children: ReactNode }>
  children: ReactNode
}

/** Keeps a crash inside its own screen or sheet, so that the audio and the rest go on. */
export class CrashGuard extends Component<Props, { failure?: Failure }> {
  override state: { failure?: Failure } = {}

  static getDerivedStateFromError(error: unknown) {
    return { failure: asFailure(error, 'This screen ran into a problem') }
  }

  override render() {
    const { failure } = this.state
    const { Frame, children } = this.props
    if (!failure) return children
    return (
      <Frame>
        <EmptyState title={failure.message} detail={failure.detail}>
          <Button title="Retry" onPress={() => this.setState({ failure: undefined })} />
        </EmptyState>
      </Frame>
    )
  }
}
