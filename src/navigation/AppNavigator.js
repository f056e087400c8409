import { useSession } from "../store/session";
import SignedInNavigator from "./SignedInNavigator";
import StageNavigator from "./StageNavigator";

export default function AppNavigator() {
  const profileId = useSession((session) => session.profileId);
  return profileId ? <SignedInNavigator key={profileId} /> : <StageNavigator stage="signedOut" />;
}
