import { Component, type ComponentType, type ReactNode } from "react"

export type FallbackProps = { onRestart(): void }

type ErrorBoundaryProps = {
  Fallback: ComponentType<FallbackProps>
  children: ReactNode
}

/** Shows `Fallback` after a render error, until it asks to mount `children` again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  state = { hasError: false }

  static getDerivedStateFromError() {
    return { hasError: true }
  }

  render() {
    const { Fallback, children } = this.props
    return this.state.hasError ? (
      <Fallback onRestart={() => this.setState({ hasError: false })} />
    ) : (
      children
    )
  }
}
