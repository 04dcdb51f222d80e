import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SignInForm } from "#blocks";
import { AppText, Button, Column, Screen, WelcomeHeader } from "#components";
import { useServices } from "#hooks";

export function SignInScreen({ navigation }) {
  const { t } = useTranslation("accounts");
  const { SignInFooter } = useServices();

  return (
    <Screen width="narrow">
      <Column justify="center" style={styles.content}>
        <WelcomeHeader title={t("appName")} description={t("signIn.tagline")} />
        <SignInForm />
        <Button
          variant="secondary"
          label={t("register.title")}
          onPress={() => navigation.navigate("Register")}
        />
        {SignInFooter && <SignInFooter />}
      </Column>
      <AppText variant="secondary" color="textMuted" align="center">
        {t("nonGovernmentStatement")}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
