import { Component, type ReactNode } from 'react'
import { asFailure, type Failure } from '@/lib/failure'
import { Button } from '@/ui/Button'
import { EmptyState } from '@/ui/EmptyState'
import { Screen } from '@/ui/Screen'

/** Keeps a crash inside its own screen, so that the audio and the other screens go on. */
class ScreenGuard extends Component<{ children: ReactNode }, { failure?: Failure }> {
  override state: { failure?: Failure } = {}

  static getDerivedStateFromError(error: unknown) {
    return { failure: asFailure(error, 'This screen ran into a problem') }
  }

  override render() {
    const { failure } = this.state
    if (!failure) return this.props.children
    return (
      <Screen>
        <EmptyState title={failure.message} detail={failure.detail}>
          <Button title="Retry" onPress={() => this.setState({ failure: undefined })} />
        </EmptyState>
      </Screen>
    )
  }
}

export const guardScreen = ({ children }: { children: ReactNode }) => (
  <ScreenGuard>{children}</ScreenGuard>
)
