import { useMutation } from "@tanstack/react-query";

import { AppText, Button, Column, ErrorBanner, Row } from "../src/components";
import { useStartSession } from "../src/hooks";
import { apiClient, usesRefreshCookie } from "../src/services";

import testLogins from "./accounts.json";

/** One-tap sign-in for each account of the seed data. */
export function TestAccountButtons() {
  const startSession = useStartSession();
  const signIn = useMutation({
    mutationFn: (email) =>
      apiClient.post("/auth/login", {
        email,
        password: testLogins.password,
        useCookie: usesRefreshCookie,
      }),
    onSuccess: (tokens) => startSession(tokens),
  });

  return (
    <Column gap="sm">
      <AppText variant="label" color="textMuted" align="center">
        Test accounts
      </AppText>
      <Row justify="center" canWrap>
        {testLogins.accounts.map(({ label, email }) => (
          <Button
            key={email}
            variant="tonal"
            isCompact
            label={label}
            isLoading={signIn.isPending && signIn.variables === email}
            onPress={() => signIn.mutate(email)}
          />
        ))}
      </Row>
      <ErrorBanner error={signIn.error} />
    </Column>
  );
}
