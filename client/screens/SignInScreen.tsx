import { type ReactElement, useRef } from "react";
import { StyleSheet, type TextInput, View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { Icon } from "@/components/Icon";
import { Label } from "@/components/Label";
import { Notice } from "@/components/Notice";
import { Page } from "@/components/Page";
import { ProgressBar } from "@/components/ProgressBar";
import { TextField } from "@/components/TextField";
import { useSignIn } from "@/hooks/useSignIn";
import { space } from "@/constants/tokens";
import { wording } from "@/constants/wording";

const words = wording.signIn;

export default function SignInScreen(): ReactElement {
  const { form, errors, progress, change, submit } = useSignIn();
  const username = useRef<TextInput>(null);
  const password = useRef<TextInput>(null);
  return (
    <Page title="">
      <View style={styles.welcome}>
        <Icon name="activity" size={40} tone="accent" />
        <Label variant="heading" role="heading">
          {wording.common.appName}
        </Label>
        <Label tone="muted">{words.subtitle}</Label>
      </View>
      <TextField
        label={words.server}
        placeholder={words.serverHint}
        keyboardType="url"
        returnKeyType="next"
        value={form.server}
        error={errors.server}
        onChangeText={change("server")}
        onSubmitEditing={() => username.current?.focus()}
      />
      <TextField
        ref={username}
        label={words.username}
        autoComplete="username"
        returnKeyType="next"
        value={form.username}
        error={errors.username}
        onChangeText={change("username")}
        onSubmitEditing={() => password.current?.focus()}
      />
      <TextField
        ref={password}
        label={words.password}
        autoComplete="current-password"
        secureTextEntry
        returnKeyType="go"
        value={form.password}
        error={errors.password}
        onChangeText={change("password")}
        onSubmitEditing={submit}
      />
      {errors.form && (
        <Notice icon="alert-triangle" tone="error" title={errors.form} />
      )}
      <View style={styles.submit}>
        <ActionButton
          label={progress ? words.checking : words.submit}
          disabled={progress !== null}
          onPress={submit}
        />
        {progress && progress.total > 0 && (
          <ProgressBar label={words.downloading} {...progress} />
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: space.sm, marginBottom: space.xl },
  submit: { gap: space.md, marginTop: space.sm },
});
