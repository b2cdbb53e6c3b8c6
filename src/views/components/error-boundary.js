import { Component } from 'react'

// Catches rendering errors only. The store and its writes live above every boundary, so saved work is unaffected.
export class ErrorBoundary extends Component {
  state = { hasError: false }

  static getDerivedStateFromError () {
    return { hasError: true }
  }

  render () {
    if (!this.state.hasError) return this.props.children
    return this.props.renderFallback(() => this.setState({ hasError: false }))
  }
}
