import Unplug from "lucide-react-native/icons/unplug"
import { Component, type ReactElement, type ReactNode } from "react"
import { View } from "react-native"

import { EmptyState } from "@/components/ui/EmptyState"
import { RaisedButton } from "@/components/ui/RaisedButton"
import { useServices } from "@/hooks/useServices"

interface Props {
  children: ReactNode
  /** Leaves the broken screen. Without it, the screen is offered again. */
  onBack?: () => void
  /** For a part that the screen can do without: it just disappears. */
  isSilent?: boolean
}

export function CrashBoundary(props: Props): ReactElement {
  const { telemetry, system } = useServices()
  const report = (error: unknown): void => {
    telemetry.recordError(error)
    // A crash during launch would otherwise stay behind the splash.
    system.hideSplash()
  }
  return <Catcher {...props} onError={report} />
}

class Catcher extends Component<
  Props & { onError(error: unknown): void },
  { hasCrashed: boolean }
> {
  state = { hasCrashed: false }

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true }
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error)
  }

  render(): ReactNode {
    const { children, onBack, isSilent } = this.props
    if (!this.state.hasCrashed) return children
    if (isSilent) return null
    return (
      <View className="grow justify-center bg-background">
        <EmptyState
          icon={Unplug}
          hue="amber"
          title="This screen stopped working"
          message="Everything you saved is safe."
        >
          <RaisedButton
            label={onBack ? "Go back" : "Try again"}
            onPress={onBack ?? (() => this.setState({ hasCrashed: false }))}
          />
        </EmptyState>
      </View>
    )
  }
}
