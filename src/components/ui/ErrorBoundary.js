import { Component } from "react";
import { i18n } from "../../locales/i18n";
import { removeSheets } from "../../store/sheets";
import Button from "./Button";
import EmptyState from "./EmptyState";
import { TriangleAlertIcon } from "./icons";
import Screen from "./Screen";

export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  handleRetry = () => {
    removeSheets();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon={TriangleAlertIcon}
          tone="alert"
          title={i18n.t("common.crashTitle")}
          body={i18n.t("common.crashBody")}
        >
          <Button title={i18n.t("common.retry")} onPress={this.handleRetry} />
        </EmptyState>
      </Screen>
    );
  }
}
