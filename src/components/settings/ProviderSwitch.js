import { useTranslation } from "react-i18next";
import { sendMutation } from "../../api/mutations";
import { requestIdentityProof } from "../../api/platformAuth";
import { useCurrentUser } from "../../context/CurrentUserContext";
import { useGuardedMutation } from "../../hooks/useApiMutation";
import { LinkIcon } from "../ui/icons";
import SwitchRow from "../ui/SwitchRow";

async function setProviderLinked({ providerId, shouldLink }) {
  if (!shouldLink) return sendMutation("unlinkIdentity", { provider: providerId });
  const proof = await requestIdentityProof(providerId);
  return proof && sendMutation("linkIdentity", proof);
}

/** Links or unlinks the user's identity at the OIDC `provider`. */
export default function ProviderSwitch({ provider }) {
  const { t } = useTranslation();
  const isLinked = useCurrentUser().providers.includes(provider.id);
  const linking = useGuardedMutation(setProviderLinked);
  return (
    <SwitchRow
      icon={LinkIcon}
      title={t("settings.provider", { name: provider.name })}
      value={isLinked}
      onChange={(shouldLink) => linking.mutate({ providerId: provider.id, shouldLink })}
    />
  );
}
