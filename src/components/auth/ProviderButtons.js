import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { callApi } from "../../api/client";
import { requestIdentityProof } from "../../api/platformAuth";
import { createThemedStyles } from "../../context/ThemeContext";
import { useGuardedMutation } from "../../hooks/useApiMutation";
import { useApiQuery } from "../../hooks/useApiQuery";
import { startSession } from "../../store/session";
import { size } from "../../theme/sizes";
import Button from "../ui/Button";
import Column from "../ui/Column";
import { KeyRoundIcon } from "../ui/icons";
import InlineError from "../ui/InlineError";
import Row from "../ui/Row";
import Text from "../ui/Text";

async function signInWithProvider(providerId) {
  const proof = await requestIdentityProof(providerId);
  if (proof) await startSession(await callApi("platformSignIn", proof));
}

/** One sign-in button per OIDC provider configured on the server. */
export default function ProviderButtons() {
  const { t } = useTranslation();
  const styles = useStyles();
  const providers = useApiQuery("about").data?.providers ?? [];
  const signIn = useGuardedMutation(signInWithProvider, { inlineError: true });
  if (providers.length === 0) return null;

  return (
    <Column gap="md">
      {providers.map(({ id, name }) => (
        <Button
          key={id}
          title={t("auth.continueWith", { name })}
          icon={KeyRoundIcon}
          variant="secondary"
          loading={signIn.isPending && signIn.variables === id}
          onPress={() => signIn.mutate(id)}
        />
      ))}
      <InlineError error={signIn.error} />
      <Row gap="md">
        <View style={styles.divider} />
        <Text variant="small" color="muted">
          {t("auth.orEmail")}
        </Text>
        <View style={styles.divider} />
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: { flex: 1, height: size.border, backgroundColor: colors.line },
}));
